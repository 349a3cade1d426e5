import supertest from 'supertest';
import {createReviewer} from '../../support/factories';

/** A browser session at the desk. `submitForm` adds the session's CSRF token. */
export function createDeskClient(server) {
  const agent = supertest.agent(server.origin).set('accept-language', 'en');
  return {
    agent,
    getPage: path => agent.get(path),
    async submitForm(path, fields = {}) {
      const {text} = await agent.get('/desk/sign-in');
      const csrfToken = /name="csrfToken" value="(\w+)"/.exec(text)[1];
      return agent
        .post(path)
        .type('form')
        .send({csrfToken, ...fields});
    },
  };
}

export async function signInReviewer(server, regions?: string[]) {
  const login = await createReviewer(server, regions);
  const client = createDeskClient(server);
  await client.submitForm('/desk/sign-in', login);
  return {...client, ...login};
}

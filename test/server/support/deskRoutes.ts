import {CASE_ROUTERS} from '../../../server/src/desk/router';
import {createUser} from '../../support/factories';
import {createRecordOwner} from '../../support/recordOwner';

const PARAMETER_CHOICES = {
  ':owner': ['claimant', 'holder'],
  ':action': ['take', 'approve', 'complete', 'close'],
};

function expandChoices(path: string): string[] {
  const name = Object.keys(PARAMETER_CHOICES).find(key => path.includes(key));
  return name
    ? PARAMETER_CHOICES[name].map(value => path.replace(name, value))
    : [path];
}

/** Every route behind the desk's sign-in, read from the routers themselves. */
export const DESK_ROUTES = Object.entries(CASE_ROUTERS).flatMap(
  ([section, router]) =>
    router.stack.flatMap(({route}) =>
      expandChoices(`/desk${section}${route.path}`).map(path => ({
        section,
        path,
        method: route.stack[0].method,
      })),
    ),
);

/** A Beijing case for each section, with the values of its path parameters. */
export async function createDeskCases(server) {
  const owner = await createRecordOwner(server);
  const claimant = await createUser(server, {
    idNumber: owner.idNumber,
    verification: 'pending_verification',
  });
  const claim = await server.db('accounts').where({id: claimant.id}).first();
  return {
    '/identity': {id: claim.face_photo_id},
    '/applications': {id: owner.ids.application, photoId: owner.ids.attachment},
  };
}

export function sendDeskRequest(
  client,
  {method, path},
  params,
  fields = {reason: '不清晰'},
) {
  const url = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name].toWellFormed()),
  );
  return method === 'get'
    ? client.getPage(url).query(fields)
    : client.submitForm(url, fields);
}

import {Router, type Response} from 'express';
import {z} from 'zod';
import {
  createRequiredTextSchema,
  idParamsSchema,
  MAX_NOTE_LENGTH,
} from '@lutong/contract';
import {
  decideIdentityClaim,
  getIdentityCase,
  listPendingClaims,
  viewFacePhoto,
} from '../features/accounts/identityReview';
import {parseOrRefuse} from '../features/common/refusal';
import {renderPage} from './render';

const photoParamsSchema = idParamsSchema.extend({
  owner: z.enum(['claimant', 'holder']),
});
const reasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

async function renderCase(
  response: Response,
  claimId: string,
  invalidReason?: string,
): Promise<void> {
  const identityCase = await getIdentityCase(response.locals.context, claimId);
  renderPage(response, 'identityCase', {
    ...identityCase,
    claimId,
    invalidReason,
  });
}

export const identityRouter = Router()
  .get('/', async (request, response) => {
    renderPage(response, 'identityQueue', {
      claims: await listPendingClaims(response.locals.context),
      hasDecided: 'decided' in request.query,
    });
  })
  .get('/:id', async (request, response) => {
    await renderCase(
      response,
      parseOrRefuse(idParamsSchema, request.params).id,
    );
  })
  .get('/:id/photos/:owner', async (request, response) => {
    const {id, owner} = parseOrRefuse(photoParamsSchema, request.params);
    const jpeg = await viewFacePhoto(response.locals.context, id, owner);
    response.type('jpeg').send(jpeg);
  })
  .post('/:id/approve', async (request, response) => {
    const {id} = parseOrRefuse(idParamsSchema, request.params);
    const isDecided = await decideIdentityClaim(response.locals.context, id, {
      verification: 'verified',
      holderId: String(request.body.holderId ?? ''),
    });
    if (isDecided) {
      response.redirect(303, '/desk/identity?decided');
    } else {
      renderPage(response.status(409), 'error', {status: 409});
    }
  })
  .post('/:id/reject', async (request, response) => {
    const {id} = parseOrRefuse(idParamsSchema, request.params);
    const reason = reasonSchema.safeParse(request.body.reason);
    if (!reason.success) {
      await renderCase(
        response.status(422),
        id,
        String(request.body.reason ?? ''),
      );
      return;
    }
    await decideIdentityClaim(response.locals.context, id, {
      verification: 'rejected',
      reason: reason.data,
    });
    response.redirect(303, '/desk/identity?decided');
  });

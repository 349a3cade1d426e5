import {Router, type Response} from 'express';
import {z} from 'zod';
import {
  createRequiredTextSchema,
  formatReference,
  idParamsSchema,
  idSchema,
  isOverdueByOverAYear,
  MAX_NOTE_LENGTH,
  sequenceCursorSchema,
  toHalfWidth,
} from '@lutong/contract';
import {
  reviewApplication,
  type Review,
} from '../features/applications/reviewActions';
import {
  getApplicationCase,
  viewProofPhoto,
} from '../features/applications/reviewCase';
import {
  findIdByReference,
  listOpenCases,
  QUEUE_FILTERS,
} from '../features/applications/reviewQueue';
import {parseOrRefuse} from '../features/common/refusal';
import {renderPage} from './render';

const QUEUE_PATH = '/desk/applications';

const queueQuerySchema = z.object({
  filter: z.enum(QUEUE_FILTERS).default('all'),
  after: sequenceCursorSchema.optional(),
  reference: z.string().default(''),
});
const referenceSchema = z
  .string()
  .overwrite(text => toHalfWidth(text).replace(/[\s-]/g, ''))
  .pipe(sequenceCursorSchema);
const photoParamsSchema = idParamsSchema.extend({photoId: idSchema});
const actionParamsSchema = idParamsSchema.extend({
  action: z.enum(['take', 'approve', 'complete', 'close']),
});
const reasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

async function renderCase(
  response: Response,
  applicationId: string,
  invalidReason?: string,
): Promise<void> {
  renderPage(response, 'applicationCase', {
    ...(await getApplicationCase(response.locals.context, applicationId)),
    casePath: `${QUEUE_PATH}/${applicationId}`,
    formatReference,
    invalidReason,
  });
}

/** A decision returns to the queue. A taken or closed case stays in view. */
async function submitReview(
  response: Response,
  applicationId: string,
  review: Review,
): Promise<void> {
  const action = await reviewApplication(
    response.locals.context,
    applicationId,
    review,
  );
  response.redirect(
    303,
    action === 'take' || action === 'close'
      ? `${QUEUE_PATH}/${applicationId}`
      : `${QUEUE_PATH}?decided`,
  );
}

export const applicationRouter = Router()
  .get('/', async (request, response) => {
    const {context} = response.locals;
    const query = parseOrRefuse(queueQuerySchema, request.query);
    const reference = referenceSchema.safeParse(query.reference).data;
    const foundId = reference && (await findIdByReference(context, reference));
    if (foundId) {
      response.redirect(`${QUEUE_PATH}/${foundId}`);
      return;
    }
    renderPage(response, 'applicationQueue', {
      ...query,
      page: await listOpenCases(context, query.filter, query.after),
      filters: QUEUE_FILTERS,
      today: context.today,
      hasDecided: 'decided' in request.query,
      formatReference,
      isOverdueByOverAYear,
    });
  })
  .get('/:id', async (request, response) => {
    const {id} = parseOrRefuse(idParamsSchema, request.params);
    await renderCase(response, id);
  })
  .get('/:id/photos/:photoId', async (request, response) => {
    const {id, photoId} = parseOrRefuse(photoParamsSchema, request.params);
    const jpeg = await viewProofPhoto(response.locals.context, id, photoId);
    response.type('jpeg').send(jpeg);
  })
  .post('/:id/reject', async (request, response) => {
    const {id} = parseOrRefuse(idParamsSchema, request.params);
    const reason = reasonSchema.safeParse(request.body.reason);
    await (reason.success
      ? submitReview(response, id, {action: 'reject', reason: reason.data})
      : renderCase(
          response.status(422),
          id,
          String(request.body.reason ?? ''),
        ));
  })
  .post('/:id/:action', async (request, response) => {
    const {id, action} = parseOrRefuse(actionParamsSchema, request.params);
    await submitReview(response, id, {action});
  });

import {act, screen} from '@testing-library/react-native';
import {CLIENT_TIMEOUT_MS} from '@lutong/contract';
import {HOME, LICENCE} from './support/records';
import {
  advanceTime,
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';
import {APPLICATION} from './support/responders/applications';
import {PHOTO} from './support/scriptedDevice';

async function openPlanner(records = {}) {
  const app = await launchSignedIn({
    licence: {...LICENCE, validUntil: '2027-03-08'},
    ...records,
  });
  await pressButton(/^Deferrals/);
  return app;
}

async function openProofStep(records = {}) {
  const app = await openPlanner(records);
  await pressButton('Defer renewal');
  await pressButton('Continue');
  await pressByRole('radio', /^Illness/);
  await fillField('Note for the reviewer (optional)', '住院治疗');
  await pressButton('Continue');
  return app;
}

async function addPhotos({device}, photoCount = 1) {
  device.photos.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    photos: Array(photoCount).fill(PHOTO),
    unreadableCount: 0,
  });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
}

async function continueToReview() {
  await pressButton('Continue');
  await pressByRole('radio', '1 year');
  await pressButton('Continue');
}

async function openReviewStep() {
  const app = await openProofStep();
  await addPhotos(app);
  await continueToReview();
  return app;
}

async function acknowledgeAndSubmit() {
  await pressByRole('checkbox', /may not drive/);
  await pressButton('Submit request');
}

async function relaunchIntoDraft(app) {
  await launchApp(app);
  await pressButton(/^Deferrals/);
  await pressButton('Continue draft');
}

describe('the planner', () => {
  test.each([
    [{validUntil: '2027-04-09'}, 'Deferral opens on 9 Jan 2027'],
    [{validUntil: '2026-01-07'}, 'Your licence may have been cancelled'],
    [{validUntil: '2024-01-07'}, 'Find an office'],
  ])('for a licence with %j shows %p', async (fields, text) => {
    await openPlanner({licence: {...LICENCE, ...fields}});
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers no second request while one is in progress', async () => {
    await openPlanner({applications: [APPLICATION]});
    expect(screen.getByText('Request in progress')).toBeOnTheScreen();
    expect(screen.queryByText('Defer renewal')).toBeNull();
  });

  test('shows a request in progress offline, before Applications was ever loaded', async () => {
    const deferrals = [{id: APPLICATION.id, kind: APPLICATION.kind}];
    const {setOnline} = await launchSignedIn({
      licence: {...LICENCE, validUntil: '2027-03-08'},
      home: {openBusiness: {...HOME.openBusiness, deferrals}},
    });
    await setOnline(false);
    await pressButton(/^Deferrals/);
    expect(screen.getByText('Request in progress')).toBeOnTheScreen();
    expect(screen.queryByText('Defer renewal')).toBeNull();
  });

  test('disables the request where the region has it off', async () => {
    await openPlanner({regionsEnabled: false});
    expect(
      screen.getByText('Not yet available in your region'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Defer renewal'})).toBeDisabled();
  });
});

describe('proof', () => {
  test('a denied permission offers Settings', async () => {
    const {device} = await openProofStep();
    device.photos.pickPhotos.mockResolvedValueOnce({status: 'denied'});
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    await confirmDialog('Open Settings');
    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('each photo has its own progress', async () => {
    const app = await openProofStep();
    app.backend.delayEndpoint('uploadAttachment', 5000);
    await addPhotos(app, 2);
    act(() =>
      app.backend
        .listRequests('uploadAttachment')[0]
        .reportProgress({progress: 0.4}),
    );
    const [first, second] = screen.getAllByRole('progressbar');
    expect(first).toHaveAccessibilityValue({now: 40});
    expect(second).toHaveAccessibilityValue({now: 0});
  });

  test('a failed upload is retried alone', async () => {
    const app = await openProofStep();
    app.backend.failEndpoint('uploadAttachment');
    await addPhotos(app, 2);
    app.backend.clearFault('uploadAttachment');
    await pressButton('Upload Photo 2');
    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Upload Photo 1'}),
    ).toBeOnTheScreen();
  });

  test('a photo removed while it waits is never uploaded', async () => {
    const app = await openProofStep();
    app.backend.delayEndpoint('uploadAttachment', 5000);
    await addPhotos(app, 2);
    await pressButton('Remove Photo 2');
    await advanceTime(5000);
    expect(app.backend.listRequests('uploadAttachment')).toHaveLength(1);
  });

  test('an upload that the server has deleted is uploaded again', async () => {
    const {backend} = await openReviewStep();
    backend.failEndpoint('submitApplication');
    await acknowledgeAndSubmit();
    const [attachmentIds] =
      backend.listRequests('submitApplication')[0].body.attachments;
    backend.refuseEndpoint('submitApplication', 'attachment_missing', {
      details: {attachmentIds},
    });
    await pressButton('Submit request');
    backend.clearFault('submitApplication');
    await pressButton('Submit request');
    expect(backend.listRequests('uploadAttachment')).toHaveLength(2);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a closed app', async () => {
    await relaunchIntoDraft(await openReviewStep());
    for (const text of ['住院治疗', '8 Mar 2028', 'Uploaded']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('names a purged photo, and is not sent without it', async () => {
    const app = await openProofStep();
    app.backend.failEndpoint('uploadAttachment');
    await addPhotos(app, 2);
    app.backend.clearFault('uploadAttachment');
    await pressButton('Upload Photo 1');
    await continueToReview();
    app.device.photos.isPhotoAvailable.mockResolvedValue(false);
    await relaunchIntoDraft(app);
    await acknowledgeAndSubmit();

    expect(screen.getByText(/no longer on this phone/)).toHaveTextContent(
      /^Photo 2/,
    );
    expect(app.backend.listRequests('submitApplication')).toEqual([]);
  });

  test('can be written offline, and is not sent on reconnecting', async () => {
    const app = await openProofStep();
    await app.setOnline(false);
    await addPhotos(app);
    await continueToReview();
    await acknowledgeAndSubmit();
    await app.setOnline(true);
    expect(app.backend.listRequests('submitApplication')).toEqual([]);

    await pressButton('Submit request');
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  test('is not sent when the user leaves during the last upload', async () => {
    const app = await openProofStep();
    app.backend.delayEndpoint('uploadAttachment', 10_000);
    await addPhotos(app);
    await continueToReview();
    await acknowledgeAndSubmit();
    await pressButton('Back');
    await advanceTime(2000);
    await advanceTime(10_000);
    expect(app.backend.listRequests('submitApplication')).toEqual([]);
    expect(screen.getByText('Draft, not sent yet')).toBeOnTheScreen();
  });

  test('keeps its proof when the type changes', async () => {
    const app = await openProofStep({
      licence: {...LICENCE, validUntil: '2027-03-08', reviewDue: '2027-02-01'},
    });
    await addPhotos(app);
    await pressButton('Previous');
    await pressButton('Previous');
    await pressByRole('radio', /^Licence review/);
    await pressButton('Continue');
    await pressButton('Continue');
    await continueToReview();
    await acknowledgeAndSubmit();
    expect(app.backend.records.applications).toMatchObject([
      {
        kind: 'defer_review',
        requestedDate: '2028-02-01',
        attachments: [expect.any(String)],
      },
    ]);
  });

  test('can be deleted from the planner', async () => {
    await openProofStep();
    await pressButton('Back');
    await pressButton('Delete draft');
    await confirmDialog('Delete draft');
    expect(screen.getByRole('button', {name: 'Defer renewal'})).toBeEnabled();
  });

  test('is wiped with the session', async () => {
    const {backend, device} = await openReviewStep();
    const readStorage = () => [...device.storedItems.values()].join();
    expect(readStorage()).toContain('住院治疗');
    backend.refuseEndpoint('submitApplication', 'session_expired');
    await acknowledgeAndSubmit();
    expect(readStorage()).not.toContain('住院治疗');
  });
});

describe('submitting', () => {
  test('needs the acknowledgement', async () => {
    const {backend} = await openReviewStep();
    await pressButton('Submit request');
    expect(
      screen.getByText('Confirm that you understand the driving ban'),
    ).toBeOnTheScreen();
    expect(backend.listRequests('submitApplication')).toEqual([]);
  });

  test('after a timeout and a restart repeats the same request under the same key', async () => {
    const app = await openReviewStep();
    app.backend.delayEndpoint('submitApplication', 2 * CLIENT_TIMEOUT_MS);
    app.backend.failEndpoint('listApplications');
    await acknowledgeAndSubmit();
    await advanceTime(CLIENT_TIMEOUT_MS);
    expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();

    await relaunchIntoDraft(app);
    await acknowledgeAndSubmit();
    const [first, second] = app.backend.listRequests('submitApplication');
    expect(second.body).toEqual(first.body);
    expect(
      [first, second].map(({headers}) => headers['idempotency-key']),
    ).toEqual([first.body.draftId, first.body.draftId]);
  });

  test('shows the receipt when only the response was lost', async () => {
    const {backend} = await openReviewStep();
    backend.delayEndpoint('submitApplication', 2 * CLIENT_TIMEOUT_MS);
    await acknowledgeAndSubmit();
    await advanceTime(CLIENT_TIMEOUT_MS);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });
});

test('offline, an application that was only listed can be read but not withdrawn', async () => {
  const app = await launchSignedIn({applications: [APPLICATION]});
  await pressByRole('tab', 'Applications');
  await app.setOnline(false);
  await pressButton(/Renewal deferral/);
  expect(screen.getByText('1000-0001')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Withdraw request'})).toBeDisabled();
});

test('a rejected request that was already resubmitted leads to the newer one', async () => {
  const rejected = {...APPLICATION, state: 'rejected', rejectReason: '不清晰'};
  await launchSignedIn({
    applications: [
      {...APPLICATION, id: 'newer', reference: '10000002'},
      rejected,
    ],
  });
  await pressByRole('tab', 'Applications');
  await pressButton(/Rejected/);
  await pressButton('View the newer request');
  expect(screen.getByText('1000-0002')).toBeOnTheScreen();
});

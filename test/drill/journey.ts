/** One user's writes. Each acknowledged one adds its fact, as `STORED_FACTS_SQL` words it. */
export async function runJourney(client, user, facts: string[]) {
  async function sendWrite(name, request, factName?: string) {
    const result = await client.sendWrite(name, {
      ...request,
      token: user.token,
    });
    if (result && factName) {
      facts.push(`${factName} ${result.id}`);
    }
    return result;
  }

  /** Returns the results of those that were accepted. */
  async function raceWrites(name, requests, factName: string) {
    const results = await Promise.all(
      requests.map(request => sendWrite(name, request, factName)),
    );
    return results.filter(Boolean);
  }

  async function applyForReplacement(targetId: string) {
    const request = {
      body: {
        kind: 'reissue_cert',
        targetId,
        reason: 'lost',
        deliveryAddress: '示范路 1 号',
      },
    };
    const [{id}] = await raceWrites(
      'submitApplication',
      [request, request],
      'submitted',
    );
    await sendWrite('withdrawApplication', {params: {id}}, 'withdrawn');
  }

  async function handleViolations() {
    const licence = await sendWrite(
      'linkLicence',
      {body: user.licenceLink},
      'linked',
    );
    const requests = user.violationIds.map(id => ({
      params: {id},
      body: {licenceId: licence.id},
    }));
    await raceWrites('handleViolation', requests, 'handled');
  }

  async function bookExam() {
    const request = {body: {slotId: user.slotId}};
    const booking = await sendWrite('bookExam', request, 'booked');
    if (booking) {
      await sendWrite(
        'cancelExamBooking',
        {params: {id: booking.id}},
        'cancelled',
      );
      await raceWrites('bookExam', [request, request], 'booked');
    }
  }

  async function pickPlate() {
    const {id} = await sendWrite('openPlatePick', {body: user.invoiceLookup});
    const params = {id};
    const {candidates} = await sendWrite(
      'refreshPlateCandidates',
      {params, body: {}},
      'refreshed',
    );
    const requests = candidates
      .slice(0, 2)
      .map(candidate => ({params, body: {candidateId: candidate.id}}));
    await raceWrites('holdPlate', requests, 'held');
  }

  const [firstLink, ...otherLinks] = user.vehicleLinks.map(body => ({body}));
  const vehicle = await sendWrite('linkVehicle', firstLink, 'linked');
  await raceWrites('linkVehicle', otherLinks, 'linked');
  await applyForReplacement(vehicle.id);
  await handleViolations();
  await bookExam();
  await pickPlate();
}

import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {CLIENT_TIMEOUT_MS} from '@lutong/contract';
import {callEndpoint} from '../support/apiClient';

const RETRY_DELAY_MS = 500;
const WRITE_TIMEOUT_MS = 90_000;
const DUPLICATE_INTERVAL = 5;

/** Sends writes to `origins` in turn, and records each attempt. */
export function createWriteClient(origins: string[], {omitKeys}) {
  const attempts = [];
  let attemptCount = 0;
  let writeCount = 0;

  async function sendAttempt(name, request) {
    attemptCount += 1;
    const origin = origins[attemptCount % origins.length];
    const startMs = performance.now();
    const signal = AbortSignal.timeout(CLIENT_TIMEOUT_MS);
    const {status, body} = await callEndpoint(origin, name, {
      ...request,
      signal,
    }).catch(error => {
      // fetch reports a network failure as a TypeError.
      const code =
        error instanceof TypeError ? 'connection_lost' : 'invalid_response';
      return {
        status: 0,
        body: {code: signal.aborted ? 'client_timeout' : code},
      };
    });
    const outcome = status === 200 ? 'accepted' : body.code;
    attempts.push({origin, outcome, startMs, endMs: performance.now()});
    return {
      isFinal: status > 0 && status < 500,
      result: status === 200 ? body : null,
    };
  }

  async function retryUntilFinal(name, request) {
    const deadlineMs = performance.now() + WRITE_TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      const {isFinal, result} = await sendAttempt(name, request);
      if (isFinal) {
        return result;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${name} got no final answer in ${WRITE_TIMEOUT_MS} ms`);
  }

  /** Resolves with the response, or null for a refusal. Some writes go out twice at once. */
  async function sendWrite(name, input) {
    writeCount += 1;
    const request = {
      ...input,
      idempotencyKey: omitKeys ? undefined : randomUUID(),
    };
    const copyCount = writeCount % DUPLICATE_INTERVAL === 0 ? 2 : 1;
    const results = await Promise.all(
      Array.from({length: copyCount}, () => retryUntilFinal(name, request)),
    );
    // A refusal is not stored, so the later copy may find a seat that was freed meanwhile.
    return results.find(Boolean) ?? null;
  }

  return {attempts, sendWrite};
}

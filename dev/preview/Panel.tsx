import {useEffect, useState, type ReactNode} from 'react';
import {REVIEWER_LOGIN} from '../reviewerLogin';
import type {SamplePerson} from '../sampleData/samplePerson';
import type {InboxMessage} from '../standIns/codeInbox';
import {
  SWITCH_OPTIONS,
  updatePhoneState,
  usePhoneState,
  type SwitchName,
} from './phoneState';

const INBOX_POLL_INTERVAL_MS = 1500;
const INBOX_MESSAGE_COUNT = 3;

function useJsonList<Item>(url: string, pollIntervalMs?: number): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    function loadItems(): void {
      fetch(url)
        .then(response => response.json())
        .then(setItems, () => setItems([]));
    }
    loadItems();
    const timer = pollIntervalMs && setInterval(loadItems, pollIntervalMs);
    return () => clearInterval(timer);
  }, [url, pollIntervalMs]);
  return items;
}

function Inbox(): ReactNode {
  const messages = useJsonList<InboxMessage>(
    '/dev/inbox',
    INBOX_POLL_INTERVAL_MS,
  );
  return (
    <section>
      <h2>Code inbox</h2>
      {messages.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages.slice(0, INBOX_MESSAGE_COUNT).map(({phone, code}) => (
        <p key={phone + code}>
          <code>{code}</code> for {phone}
        </p>
      ))}
    </section>
  );
}

function Switches(): ReactNode {
  const state = usePhoneState();
  return (
    <section>
      <h2>Simulated phone</h2>
      {Object.entries(SWITCH_OPTIONS).map(([name, options]) => (
        <label key={name}>
          {name}
          <select
            aria-label={name}
            value={state[name as SwitchName]}
            onChange={event => updatePhoneState({[name]: event.target.value})}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {state.lastHandOff && (
        <p>
          Handed to the system:{' '}
          <output aria-label="Last hand-off">{state.lastHandOff}</output>
        </p>
      )}
    </section>
  );
}

function People(): ReactNode {
  return (
    <section>
      <h2>Test people (fictional)</h2>
      {useJsonList<SamplePerson>('/dev/people').map(
        ({phone, name, idNumber, purpose}) => (
          <p key={phone}>
            <code>{phone}</code> {name} <code>{idNumber}</code>
            <br />
            {purpose}
          </p>
        ),
      )}
    </section>
  );
}

export function Panel(): ReactNode {
  return (
    <>
      <Inbox />
      <Switches />
      <section>
        <a href="/desk" target="_blank">
          Review desk
        </a>
        : <code>{REVIEWER_LOGIN.username}</code> /{' '}
        <code>{REVIEWER_LOGIN.password}</code>
      </section>
      <People />
    </>
  );
}

import { buildChatEvent, buildMessage } from '../../../test';
import { buildThreadItems } from './threadItems';

const SOURCES = {
  messages: [],
  events: [],
  outbox: [],
  userId: 'user-jordan',
  hasOlderMessages: false,
};
const FIRST = buildMessage({ id: 'first', sequence: 1, sentAt: '2027-01-11T15:00:00Z' });
const SECOND = buildMessage({ id: 'second', sequence: 2, sentAt: '2027-01-11T15:02:00Z' });
const EVENT = buildChatEvent({ id: 'event', occurredAt: '2027-01-11T15:01:00Z' });

function listRows(sources: Partial<Parameters<typeof buildThreadItems>[0]>) {
  return buildThreadItems({ ...SOURCES, ...sources }).map(item =>
    item.type === 'date' ? item.date : item.id,
  );
}

it('lists each message once, in sequence order', () => {
  expect(listRows({ messages: [SECOND, FIRST, SECOND] })).toEqual([
    '2027-01-11',
    'first',
    'second',
  ]);
});

it('inserts an event between the messages by time', () => {
  expect(listRows({ messages: [SECOND, FIRST], events: [EVENT] })).toEqual([
    '2027-01-11',
    'first',
    'event',
    'second',
  ]);
});

it('omits an event that is older than the loaded history', () => {
  expect(listRows({ messages: [SECOND], events: [EVENT], hasOlderMessages: true })).not.toContain(
    'event',
  );
});

it('separates days at midnight in Los Angeles', () => {
  const messages = [
    { ...FIRST, sentAt: '2027-01-11T07:59:00Z' },
    { ...SECOND, sentAt: '2027-01-11T08:00:00Z' },
  ];
  expect(listRows({ messages })).toEqual(['2027-01-10', 'first', '2027-01-11', 'second']);
});

it('omits an outbox message that the server has stored', () => {
  expect(listRows({ messages: [FIRST], outbox: [FIRST] })).toEqual(['2027-01-11', 'first']);
});

it('shows the time only below the last of consecutive messages', () => {
  const [, ...items] = buildThreadItems({ ...SOURCES, messages: [FIRST, SECOND] });
  expect(items).toMatchObject([{ showsTime: false }, { showsTime: true }]);
});

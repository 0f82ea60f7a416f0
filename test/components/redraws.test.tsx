// Counts draws, which unlike times are the same on every machine.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {clientOf} from '#test/support/client';
import {fillPractice, SMALL} from '#test/support/everyScreen';
import {loadAllScreens, openApp} from './openApp';
import {fill, setWindowWidth, startPractice} from './phone';

let mockServer;
let mockDrawn = [];
let filled;
let desk;

/** The real component, noting each draw. */
function mockNoting(path: string, name: string, noteOf: (props) => unknown) {
  const actual = jest.requireActual(path);
  return {...actual, [name]: props => (mockDrawn.push(noteOf(props)), actual[name](props))};
}

jest.mock('#common/platform/device/settings', () => ({serverUrl: mockServer.url}));
// Each is drawn whenever its row is.
jest.mock('#components/board/Tags', () => mockNoting('#components/board/Tags', 'Tags', ({ticket}) => ticket.number));
jest.mock('#components/fields/TextField', () =>
  mockNoting('#components/fields/TextField', 'TextField', ({label}) => label),
);

const drawn = (pattern: RegExp) => [...new Set(mockDrawn.filter(note => pattern.test(note)))].sort();

beforeAll(async () => {
  mockServer = await startPractice();
  desk = clientOf(mockServer.url, {token: mockServer.token});
  filled = await fillPractice(mockServer.url, mockServer, {...SMALL, queues: 3, waiting: 12, fields: 12});
  setWindowWidth(1920);
});
beforeAll(loadAllScreens, 600_000);
afterAll(() => mockServer.stop());

test('an update of the board draws only the rows that changed', async () => {
  const {url, token, queueId} = mockServer;
  await openApp(`${url}/staff/board`, {token});
  await screen.findByTestId('waiting-C12');
  const tickets = (await desk.get('/tickets')).items;
  const idOf = (number: string) => tickets.find(ticket => ticket.number === number).id;
  async function rowsDrawnBy(change: () => Promise<unknown>, shown: () => unknown) {
    mockDrawn = [];
    await change();
    await waitFor(shown);
    return drawn(/^[A-Z]\d+$/);
  }

  const note = () => desk.patch(`/tickets/${idOf('B05')}`, {note: 'Rollstuhl'});
  expect(await rowsDrawnBy(note, () => expect(mockDrawn).toContain('B05'))).toEqual(['B05']);
  // The second row becomes the list's tab stop. Those behind it move up, and only the one that comes into view is drawn.
  const call = () => desk.post(`/queues/${queueId}/call-next`);
  expect(await rowsDrawnBy(call, () => screen.getByTestId('called-A01'))).toEqual(['A01', 'A02', 'A14']);
  const move = () => desk.patch(`/tickets/${idOf('C09')}`, {beforeId: idOf('C03')});
  const moved = () => expect(screen.getAllByTestId(/^waiting-C/)[2].props.testID).toBe('waiting-C09');
  expect(await rowsDrawnBy(move, moved)).toEqual([]);
});

test('a key in a long form draws only its own question, and no earlier answer is lost', async () => {
  const {code, formId} = filled.params;
  await openApp(`${mockServer.url}/p/${code}/forms/${formId}`);
  await fill(/^Frage 1\b/, 'Husten');
  mockDrawn = [];
  await fill(/^Frage 4\b/, 'Seit gestern');
  expect(drawn(/^Frage/)).toEqual(['Frage 4']);
  expect(screen.getByDisplayValue('Husten')).toBeTruthy();
});

test("a key in the form editor draws only its own question and that question's preview", async () => {
  await openApp(`${mockServer.url}/staff/settings/forms/${filled.params.formId}`, {token: mockServer.token});
  const retype = async (from: string, to: string) => fireEvent.changeText(await screen.findByDisplayValue(from), to);
  await screen.findByDisplayValue('Frage 4');
  await retype('Frage 1', 'Frage nach Fieber');
  mockDrawn = [];
  await retype('Frage 4', 'Frage nach Husten');
  expect(drawn(/^(Frage|Question)/)).toEqual(['Frage nach Husten', 'Question 4']);
  expect(screen.getByDisplayValue('Frage nach Fieber')).toBeTruthy();
});

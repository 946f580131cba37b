import { runInNewContext } from 'node:vm';

import { PageFileReader, READ_TIMEOUT_MS } from './PageFileReader';
import { PAGE_CHUNK_SIZE_BYTES } from './parseReadResponse';
import { COMMAND_HANDLER_KEY, type FileCommand } from './protocol';

const FILE_ID = 'file-1';
const CHUNK = { type: 'chunk', fileId: FILE_ID, offset: 0, base64: 'AQID' };
const RELEASE_COMMAND = { type: 'release', fileId: FILE_ID };

function createReader(sizeBytes = 3, controller = new AbortController()) {
  const commands: FileCommand[] = [];
  const window = {
    [Symbol.for(COMMAND_HANDLER_KEY)]: (command: FileCommand) => commands.push(command),
  };
  const reader = new PageFileReader({
    fileId: FILE_ID,
    sizeBytes,
    evaluateScript: (source) => runInNewContext(source, { window }),
    signal: controller.signal,
  });
  return { reader, commands, controller };
}

function readWithResponses(reader: PageFileReader, ...responses: unknown[]) {
  const chunk = reader.readChunk();
  for (const response of responses) reader.handleMessage(JSON.stringify(response));
  return chunk;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns null after the last chunk', async () => {
  const { reader } = createReader();

  await readWithResponses(reader, CHUNK);

  expect(await reader.readChunk()).toBeNull();
});

it('returns null for an empty file', async () => {
  const { reader } = createReader(0);

  expect(await readWithResponses(reader, { ...CHUNK, base64: '' })).toBeNull();
});

it('requests one chunk for each read', async () => {
  const { reader, commands } = createReader(PAGE_CHUNK_SIZE_BYTES + 3);
  const base64 = Buffer.alloc(PAGE_CHUNK_SIZE_BYTES).toString('base64');

  await readWithResponses(reader, { ...CHUNK, base64 });
  await readWithResponses(reader, { ...CHUNK, offset: PAGE_CHUNK_SIZE_BYTES });

  expect(commands).toMatchObject([
    { offset: 0, byteCount: PAGE_CHUNK_SIZE_BYTES },
    { offset: PAGE_CHUNK_SIZE_BYTES, byteCount: 3 },
  ]);
});

it.each([
  ['an unknown message', 'text'],
  ["another file's chunk", { ...CHUNK, fileId: 'file-2', base64: 'AAAA' }],
  ["another file's failure", { type: 'unavailable', fileId: 'file-2' }],
  ['a chunk at another offset', { ...CHUNK, offset: 3, base64: 'AAAA' }],
  ['a message over the limit', { ...CHUNK, base64: 'AAAA'.repeat(PAGE_CHUNK_SIZE_BYTES) }],
])('ignores %s', async (_name, response) => {
  const { reader } = createReader();

  expect(await readWithResponses(reader, response, CHUNK)).toEqual(Uint8Array.of(1, 2, 3));
});

it.each([
  ['a short chunk', { ...CHUNK, base64: 'AQI=' }, 'invalidChunk'],
  ['a long chunk', { ...CHUNK, base64: 'AQIDBA==' }, 'invalidChunk'],
  ['malformed base64', { ...CHUNK, base64: 'AQIDB' }, 'invalidChunk'],
  ['a page that lacks the file', { type: 'unavailable', fileId: FILE_ID }, 'unavailable'],
])('rejects for %s', async (_name, response, reason) => {
  const { reader } = createReader();

  await expect(readWithResponses(reader, response)).rejects.toMatchObject({ reason });
});

it('rejects when the page does not answer within the timeout', async () => {
  const chunk = createReader().reader.readChunk();

  jest.advanceTimersByTime(READ_TIMEOUT_MS);

  await expect(chunk).rejects.toMatchObject({ reason: 'timeout' });
});

it('does not time out between reads', async () => {
  const { reader } = createReader();
  await readWithResponses(reader, CHUNK);

  jest.advanceTimersByTime(READ_TIMEOUT_MS);

  expect(await reader.readChunk()).toBeNull();
});

it('rejects the pending read on abort', async () => {
  const { reader, controller } = createReader();
  const chunk = reader.readChunk();

  controller.abort();

  await expect(chunk).rejects.toMatchObject({ reason: 'aborted' });
});

it('rejects if the signal was aborted before the reader was created', async () => {
  const controller = new AbortController();
  controller.abort();

  const { reader } = createReader(3, controller);

  await expect(reader.readChunk()).rejects.toMatchObject({ reason: 'aborted' });
});

it('refuses a second read while one is pending', async () => {
  const { reader } = createReader();

  void reader.readChunk();

  await expect(reader.readChunk()).rejects.toThrow('before its last call settled');
});

it('releases the file once, however often it is closed', () => {
  const { reader, commands, controller } = createReader();

  reader.close();
  reader.close();
  controller.abort();

  expect(commands).toEqual([RELEASE_COMMAND]);
});

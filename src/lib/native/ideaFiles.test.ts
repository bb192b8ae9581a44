import {addIdea, listIdeas, removeIdea} from './ideaFiles';

const mockFiles = new Map<string, string | undefined>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  pathForGroup: async (groupId: string) => `/${groupId}`,
  mkdir: async () => {},
  readdir: async () =>
    [...mockFiles.keys()].map(path => path.split('/').at(-1)),
  readFile: async (path: string) => mockFiles.get(path),
  writeFile: async (path: string, text: string) => mockFiles.set(path, text),
  unlink: async (path: string) => mockFiles.delete(path),
  moveFile: async (source: string, target: string) =>
    mockFiles.set(target, mockFiles.get(source)).delete(source),
}));

const DIRECTORY = '/group.app.weekvoice/incoming-ideas';
const IDEA = {id: 'idea-1', text: 'Árazás', origin: 'share'} as const;

beforeEach(async () => {
  mockFiles.clear();
  await addIdea(IDEA);
});

it('lists the oldest idea first, also one that native code wrote', async () => {
  const olderIdea = {id: 'idea-2', text: 'Hiring', origin: 'assistant'};
  mockFiles.set(
    `${DIRECTORY}/idea-2.json`,
    JSON.stringify({...olderIdea, createdAtMs: 1.5}),
  );

  expect(await listIdeas()).toEqual([olderIdea, IDEA]);
});

it.each(['idea-2.tmp', 'idea-2.json'])(
  'skips the truncated file %s',
  async name => {
    mockFiles.set(`${DIRECTORY}/${name}`, '{"id": "ide');

    expect(await listIdeas()).toEqual([IDEA]);
  },
);

it('removes an idea', async () => {
  await removeIdea(IDEA.id);

  expect(mockFiles.size).toBe(0);
});

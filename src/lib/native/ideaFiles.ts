/**
 * The queue of incoming ideas: one `<id>.json` file each, so that the app, the share extension and
 * the assistant need no lock. IdeaQueue.swift and NoteActivity.kt write the same format.
 */
import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  pathForGroup,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {IncomingIdea} from '../../types/device/phone';

const APP_GROUP_ID = 'group.app.weekvoice';
const FILE_EXTENSION = '.json';

type IdeaFile = IncomingIdea & {createdAtMs: number};

const ensureDirectory = async (): Promise<string> => {
  const container =
    Platform.OS === 'ios'
      ? await pathForGroup(APP_GROUP_ID)
      : DocumentDirectoryPath;
  const directory = `${container}/incoming-ideas`;
  await mkdir(directory);
  return directory;
};

export const addIdea = async (idea: IncomingIdea): Promise<void> => {
  const basePath = `${await ensureDirectory()}/${idea.id}`;
  const content: IdeaFile = {...idea, createdAtMs: Date.now()};
  // The rename is atomic, so listIdeas never reads a partial file.
  await writeFile(`${basePath}.tmp`, JSON.stringify(content));
  await moveFile(`${basePath}.tmp`, basePath + FILE_EXTENSION);
};

export const listIdeas = async (): Promise<IncomingIdea[]> => {
  const directory = await ensureDirectory();
  const results = await Promise.allSettled(
    (await readdir(directory))
      .filter(name => name.endsWith(FILE_EXTENSION))
      .map(async (name): Promise<IdeaFile> =>
        JSON.parse(await readFile(`${directory}/${name}`)),
      ),
  );
  return results
    .flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
    .map(({id, text, origin}) => ({id, text, origin}));
};

export const removeIdea = async (id: string): Promise<void> =>
  unlink(`${await ensureDirectory()}/${id}${FILE_EXTENSION}`);

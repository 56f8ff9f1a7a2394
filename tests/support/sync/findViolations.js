import { getDocumentKey } from '../../../src/lib/sync/documents';
import { getRecordText } from './createEditHistory';

const listRecords = (device) => [
  ...device.getState('songs').songs,
  ...device.getState('setlists').setlists,
];

function describeLibrary(device) {
  const { practiceBySongId } = device.getState('practice');
  const describeRecord = (record) =>
    JSON.stringify([
      record.id,
      record.title ?? record.name,
      getRecordText(record),
      practiceBySongId.get(record.id)?.speed,
    ]);
  return listRecords(device).map(describeRecord).sort().join('\n');
}

function findDuplicateCopies(records) {
  const copies = records.filter((record) => (record.title ?? record.name).endsWith('(conflict)'));
  const texts = copies.map(getRecordText);
  return copies.filter((_, index) => texts.indexOf(texts[index]) !== index);
}

function findOrphanedCharts(drive, records) {
  const keys = records.map(({ id }) => getDocumentKey('song', id));
  return drive.findFiles('.cho').filter(({ name }) => !keys.some((key) => name.includes(key)));
}

/** Returns a description of each guarantee that the settled `devices` break. */
export function findViolations({ drive, devices, history, isQuiescent }) {
  const records = listRecords(devices[0]);
  const unsettledStates = devices
    .map((device) => device.getState('sync'))
    .filter(({ status, queuedCount }) => status !== 'idle' || queuedCount > 0);
  return [
    ...(isQuiescent ? [] : ['the devices keep transferring files']),
    ...(new Set(devices.map(describeLibrary)).size === 1 ? [] : ['the libraries differ']),
    ...unsettledStates.map(
      ({ status, queuedCount }) => `status ${status}, queuedCount ${queuedCount}`,
    ),
    ...history.findLostTokens(records).map((token) => `${token} was lost`),
    ...history.findReturnedRecords(records).map(({ id }) => `${id} returned without an edit`),
    ...findOrphanedCharts(drive, records).map(({ name }) => `${name} outlived its song`),
    ...findDuplicateCopies(records).map(({ id }) => `${id} is a duplicate conflict copy`),
  ];
}

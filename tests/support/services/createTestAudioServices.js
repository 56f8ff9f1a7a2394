import { createMemoryMediaStore } from './createMemoryMediaStore';

const TRACK_SECONDS = 2;

// `sources` and `channels` record what was played: `{ ...settings, isStopped }`.
function createTestTrackPlayer(playerName, sources) {
  function createSource(settings) {
    const source = { playerName, ...settings, isStopped: false };
    sources.push(source);
    return {
      leadMs: 0,
      getLagMs: () => source.lagMs ?? 0,
      startSource: (times) => Object.assign(source, times),
      stopSource: () => Object.assign(source, { isStopped: true }),
    };
  }
  const canLoop = playerName === 'buffered';
  return { loadTrack: jest.fn(async () => ({ canLoop, createSource, releaseTrack: jest.fn() })) };
}

function createTestSynthesizer() {
  const channels = [];
  return {
    channels,
    playNotes: jest.fn(() => jest.fn()),
    playPassage: jest.fn(() => jest.fn()),
    prepareNotes: jest.fn(),
    openChannel() {
      const channel = { clicks: [], strums: [], isStopped: false };
      channels.push(channel);
      return {
        scheduleClick: (click) => channel.clicks.push(click),
        scheduleNotes: (strum) => channel.strums.push(strum),
        closeChannel: () => Object.assign(channel, { isStopped: true }),
      };
    },
  };
}

/** Every file decodes as TRACK_SECONDS of silence. The audio clock follows Jest's fake timers. */
export function createTestAudioServices() {
  const sources = [];
  return {
    audioDecoder: {
      readDurationMs: jest.fn(async () => TRACK_SECONDS * 1000),
      decodeChannels: jest.fn(async (_, sampleRate) => [
        new Float32Array(TRACK_SECONDS * sampleRate),
      ]),
    },
    audioOutput: { getTimeMs: () => Date.now(), resumeOutput: jest.fn(async () => {}) },
    audioSession: { observeInterruptions: jest.fn(() => jest.fn()) },
    mediaStore: createMemoryMediaStore(),
    synthesizer: createTestSynthesizer(),
    trackPlayers: {
      sources,
      buffered: createTestTrackPlayer('buffered', sources),
      streaming: createTestTrackPlayer('streaming', sources),
    },
  };
}

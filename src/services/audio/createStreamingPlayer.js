import { createAudioPlayer } from 'expo-audio';

const LOAD_TIMEOUT_MS = 10000;
// Within this distance of the end, the position no longer follows the clock.
const END_MARGIN_MS = 150;
// The player reports the position that is being heard, whereas the audio clock runs ahead of the
// speaker. Without the same lead, each bar would be drawn late and each click heard late.
const OUTPUT_LATENCY_MS = 20;

function waitUntilLoaded(player) {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(handleStatus, LOAD_TIMEOUT_MS, {
      error: `timeout of ${LOAD_TIMEOUT_MS} ms`,
    });
    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    function handleStatus({ isLoaded, error }) {
      if (!isLoaded && !error) return;
      clearTimeout(timerId);
      subscription.remove();
      if (error) reject(new Error(`AudioPlayer failed to load: ${error}`));
      else resolve();
    }
    handleStatus({ isLoaded: player.isLoaded });
  });
}

function createSource(player, audioOutput, { positionMs, rate }) {
  const getEndMs = () => player.duration * 1000 - END_MARGIN_MS;
  // The time on the audio clock at which the track would be at position 0.
  let trackOriginMs = null;
  let lagMs = 0;
  let timerId;
  let isStopped = false;
  // After a playback error the position stands still, and the chart must continue without it.
  let hasFailed = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    hasFailed ||= Boolean(error);
  });

  player.shouldCorrectPitch = true;
  // On iOS, the quality "low" changes the pitch, and the default seek tolerance is infinite.
  player.setPlaybackRate(rate, 'high');
  const seekPromise = player.seekTo(Math.max(positionMs, 0) / 1000, 0, 0);

  async function playAfterSeek(startTimeMs) {
    await Promise.allSettled([seekPromise]);
    if (isStopped || positionMs >= getEndMs()) return;
    trackOriginMs = startTimeMs - positionMs / rate;
    player.muted = false;
    player.play();
  }

  return {
    leadMs: 0,
    /** Returns how far the track is behind its schedule, since this player has its own clock. */
    getLagMs() {
      const trackMs = player.currentTime * 1000;
      if (trackOriginMs !== null && trackMs < getEndMs() && !hasFailed)
        lagMs = audioOutput.getTimeMs() - trackOriginMs - trackMs / rate - OUTPUT_LATENCY_MS;
      return lagMs;
    },
    startSource({ startTimeMs }) {
      const delayMs = startTimeMs + Math.max(-positionMs, 0) / rate - audioOutput.getTimeMs();
      timerId = setTimeout(playAfterSeek, delayMs, startTimeMs);
    },
    stopSource() {
      isStopped = true;
      clearTimeout(timerId);
      subscription.remove();
      player.pause();
      player.muted = true;
    },
  };
}

// After a call or a return to the foreground, expo-audio resumes the players that it paused, even
// if the app has paused them since. A stopped source leaves the player muted, which marks it as idle.
function pauseUnrequestedPlayback(player) {
  return player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && player.muted) player.pause();
  });
}

/** Plays a file of any length without decoding it first. It cannot shift pitch or loop a range. */
export function createStreamingPlayer(audioOutput) {
  return {
    async loadTrack(uri) {
      // Without keepAudioSessionActive, a pause deactivates the iOS session of the whole app.
      const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
      const subscription = pauseUnrequestedPlayback(player);
      const releaseTrack = () => {
        subscription.remove();
        player.remove();
        player.release();
      };
      try {
        await waitUntilLoaded(player);
      } catch (error) {
        releaseTrack();
        throw error;
      }
      return {
        canLoop: false,
        createSource: (settings) => createSource(player, audioOutput, settings),
        releaseTrack,
      };
    },
  };
}

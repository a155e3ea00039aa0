import { EventEmitter } from 'node:events';
import { useState } from 'react';

/** Stands in for expo-video's player, with the defaults and the loading order of its iOS source. */
class FakeVideoPlayer {
  events = new EventEmitter();
  status = 'loading';
  playing = false;
  duration = 0;
  currentTime = 0;
  audioMixingMode = 'doNotMix';
  release = jest.fn();

  constructor(uri) {
    this.uri = uri;
    players.push(this);
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  setStatus(status, duration = 0) {
    Object.assign(this, { status, duration });
    this.events.emit('statusChange', { status });
  }

  setPlaying(isPlaying) {
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);

  async generateThumbnailsAsync() {
    return this.status === 'readyToPlay' ? [{ width: 1280, height: 720 }] : [];
  }
}

/** The players that the current test has created, oldest first. */
export const players = [];

export const expoVideo = {
  VideoView: 'VideoView',
  createVideoPlayer: (uri) => new FakeVideoPlayer(uri),
  useVideoPlayer(uri, configurePlayer) {
    const [player] = useState(() => {
      const newPlayer = new FakeVideoPlayer(uri);
      configurePlayer(newPlayer);
      return newPlayer;
    });
    return player;
  },
};

import { resolveServerUrl } from '@/services/serverUrls';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

export interface PlayerProps {
  /** A media path from the API. */
  url: string;
  onError: () => void;
}

/** Creates a player that starts as soon as its source has loaded. */
export function usePlayer(
  { url, onError }: PlayerProps,
  configurePlayer: (player: VideoPlayer) => void,
): { player: VideoPlayer; isLoaded: boolean } {
  const [isLoaded, setIsLoaded] = useState(false);
  const player = useVideoPlayer(resolveServerUrl(url), (newPlayer) => {
    // Interrupts other apps only while it makes sound. iOS defaults to `doNotMix`, even when muted.
    newPlayer.audioMixingMode = 'auto';
    configurePlayer(newPlayer);
  });

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    function handleStatus({ status }: { status: VideoPlayerStatus }): void {
      if (status === 'readyToPlay') setIsLoaded(true);
      if (status === 'error') reportError();
    }
    const subscription = player.addListener('statusChange', handleStatus);
    handleStatus(player);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (isLoaded) player.play();
  }, [player, isLoaded]);

  return { player, isLoaded };
}

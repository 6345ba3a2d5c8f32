import type { IconButtonProps } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { PlayerState } from '@/lib/player/createPlayerController';

/** The play or pause control that applies in `phase`. */
export function usePrimaryAction({ recording, phase }: PlayerState): IconButtonProps {
  const { player } = useRuntime();
  const playRecording = (): void => player.play(recording);
  switch (phase) {
    case 'loading':
    case 'playing':
      return { icon: 'pause', label: 'Pause audio', onPress: player.pause };
    case 'paused':
      return { icon: 'play', label: 'Play audio', onPress: playRecording };
    case 'finished':
      return { icon: 'replay', label: 'Play again', onPress: playRecording };
    case 'error':
      return { icon: 'refresh', label: 'Try again', onPress: playRecording };
  }
}

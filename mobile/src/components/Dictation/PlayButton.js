import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { IconButton } from "../Common";

export default function PlayButton({ fileKey, disabled }) {
  const { t } = useTranslation();
  const { fileStore } = useClient();
  // By default iOS deactivates the audio session when playback stops, which also ends a recording.
  const player = useAudioPlayer(null, { keepAudioSessionActive: true });
  const { playing } = useAudioPlayerStatus(player);

  useEffect(() => {
    if (disabled && playing) player.pause();
  }, [disabled, playing, player]);

  const play = async () => {
    await setAudioModeAsync({ playsInSilentMode: true });
    player.replace({ uri: await fileStore.uriOf(fileKey) });
    player.play();
  };

  return (
    <IconButton
      tinted
      disabled={disabled}
      size={64}
      icon={playing ? "stop" : "play"}
      label={t(playing ? "dictation.stopPlaying" : "dictation.play")}
      onPress={playing ? () => player.pause() : play}
    />
  );
}

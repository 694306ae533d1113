export default {
  recording_too_long: "That recording is longer than {{limit}} minutes. Dictate it in parts.",
  recording_too_large: "That recording is larger than {{limit}} MB. Dictate it in parts.",
  recording_unreadable:
    "That recording is damaged, or is not AAC, M4A, WebM, Ogg or WAV audio. Record it again, or type the note.",
  transcription_unavailable:
    "This server is not set up to turn speech into text. Type the note instead.",
};

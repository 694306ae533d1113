export const STATUS_LOOKS = {
  requested: { icon: "phone-incoming-outline", tone: "accent" },
  scheduled: { icon: "calendar-outline", tone: "brand" },
  in_progress: { icon: "progress-wrench", tone: "warning" },
  completed: { icon: "check-circle-outline", tone: "success" },
  invoiced: { icon: "receipt-text-outline", tone: "neutral" },
  cancelled: { icon: "close-circle-outline", tone: "danger" },
};

export const QUEUE_ICONS = {
  requested: STATUS_LOOKS.requested.icon,
  upcoming: STATUS_LOOKS.scheduled.icon,
  awaitingSignature: "draw",
  toInvoice: STATUS_LOOKS.invoiced.icon,
  toSend: "email-outline",
  sendFailed: "email-alert-outline",
};

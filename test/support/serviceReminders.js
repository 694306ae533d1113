import { newEmail } from "./account.js";

export const UNTIL = "2040-06-30";

export const TUNE_UP = { title: "Tune-up", intervalDays: 365, nextDueDate: "2040-06-01" };

/** Returns the paths of a reminder's two links. */
export const findReminderPaths = ({ text }) => {
  const [request, unsubscribe] = text.match(/\/public\/\S+/g);
  return { request, unsubscribe };
};

/** Gives `business` a customer whose boiler has a tune-up due, and queues their reminder. */
export const remindNewCustomer = async ({ create }, business) => {
  const customer = await create("/customers", {
    businessId: business.id,
    name: "Lee",
    email: newEmail(),
  });
  const site = await create("/properties", { customerId: customer.id, name: "Shop" });
  const item = await create("/items", { propertyId: site.id, name: "Boiler" });
  await create("/tasks", { ...TUNE_UP, itemId: item.id });
  const serviceReminder = await create("/service-reminders", {
    customerId: customer.id,
    until: UNTIL,
  });
  return { customer, serviceReminder };
};

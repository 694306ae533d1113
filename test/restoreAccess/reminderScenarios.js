import { verdictOf } from "../support/firm.js";
import { findReminderPaths, remindNewCustomer, UNTIL } from "../support/serviceReminders.js";
import { signInAgain } from "./steps.js";

export const REMINDER_SCENARIOS = {
  async *"a customer who unsubscribed from service reminders stays unsubscribed"(server) {
    const admin = await server.signIn();
    const business = await admin.create("/businesses", { name: "Harbor Heating" });
    const { customer } = await remindNewCustomer(admin, business);
    yield;
    const { unsubscribe } = findReminderPaths(server.smtp.to(customer.email)[0]);
    await fetch(server.url + unsubscribe, { method: "POST" });
    yield;
    const { post } = await signInAgain(server, admin);
    const request = post("/service-reminders", { customerId: customer.id, until: UNTIL });
    expect(await verdictOf(request)).toBe("409 customer_unsubscribed");
  },
};

export default {
  not_for_sale: "Only a home that you own can be handed over.",
  own_address: "That is your own address. Enter the buyer's.",
  nothing_chosen: "Choose at least one item that stays with the home.",
  handover_waiting: "This home is on offer already. Withdraw that offer first.",
  handover_closed: "That offer is no longer open.",
  not_sold: "That home has not been handed over.",
};

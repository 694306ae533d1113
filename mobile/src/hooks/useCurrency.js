import { useRow } from "../context/RecordsContext";

/** The currency of new amounts at `propertyId`. A customer's site uses that of its business. */
export const useCurrency = (propertyId) => {
  const property = useRow("properties", propertyId);
  const business = useRow("businesses", property?.businessId);
  return (business ?? property)?.currency;
};

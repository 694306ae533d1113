// An audience is a set of people who see the same rows and fields. Each has a sync feed.

export const userAudience = (id) => `user:${id}`;
export const propertyAudience = (id) => `property:${id}`;
export const businessAudience = (id) => `business:${id}`;

/** Those who rent a unit together. They own no rows, and see the landlord's only as guests. */
export const tenancyAudience = (id) => `tenancy:${id}`;

/** One maintainer of one property. No two share an audience, as each sees their own costs. */
export const maintainerAudience = (membershipId) => `maintainer:${membershipId}`;

/** Whoever signs in with an address, today or years from now. */
export const addressAudience = (email) => `address:${email}`;

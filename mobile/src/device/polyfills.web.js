import { config } from "zod";

// Browsers lack nothing, but the page's security policy forbids the eval that zod would try.
config({ jitless: true });

import { accountEndpoints } from './endpoints/account';
import { findingEndpoints } from './endpoints/finding';
import { moderationEndpoints } from './endpoints/moderation';
import { organizingEndpoints } from './endpoints/organizing';
import { socialEndpoints } from './endpoints/social';

export type * from './endpoints/endpoint';

/** The route table. The server, its OpenAPI page and the privacy and bad-input tests are all driven by it. */
export const endpoints = {
  ...accountEndpoints,
  ...findingEndpoints,
  ...socialEndpoints,
  ...organizingEndpoints,
  ...moderationEndpoints,
};

export type EndpointName = keyof typeof endpoints;

import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import { APP_BUNDLE_ID } from '@sidefoot/api-contract';
import type { Logger } from 'pino';

import { readVariableGroup, type Config } from '../config';
import { StartupError } from '../startup';
import type { SignedSubscriptionState } from './appStore';

const VARIABLE_NAMES = [
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_PRIVATE_KEY',
] as const;

/** Creates a client of the production App Store Server API. */
export function createAppStoreApiClient(config: Config, logger: Logger): AppStoreServerAPIClient {
  const variables = readVariableGroup(config, logger, 'The App Store Server API', VARIABLE_NAMES);
  if (!variables) {
    throw new StartupError(`Set ${VARIABLE_NAMES.join(', ')} (see .env.example).`);
  }
  return new AppStoreServerAPIClient(
    variables.APP_STORE_PRIVATE_KEY.export({ type: 'pkcs8', format: 'pem' }).toString(),
    variables.APP_STORE_KEY_ID,
    variables.APP_STORE_ISSUER_ID,
    APP_BUNDLE_ID,
    Environment.PRODUCTION,
  );
}

/** Returns an empty list for an id that the client's environment lacks, such as a Sandbox purchase's. */
export async function fetchSubscriptionStates(
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<SignedSubscriptionState[]> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
    return groups.flatMap(group => group.lastTransactions ?? []);
  } catch (error) {
    if (!(error instanceof APIException)) {
      throw error;
    }
    if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
      return [];
    }
    // An APIException has no message.
    throw new Error(
      `The App Store Server API returned status ${error.httpStatusCode}, errorCode ${error.apiError}`,
      { cause: error },
    );
  }
}

import { WEB_LINK_PREFIX } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';

const ANDROID_PACKAGE_NAME = 'app.sidefoot';

/** The files from which iOS and Android learn that the app may open this host's links. */
export function registerAppLinkRoutes(server: ApiServer, context: ServiceContext): void {
  const { IOS_APP_IDS, ANDROID_CERT_FINGERPRINTS } = context.config;
  const config = { isPublic: true };

  server.get('/.well-known/apple-app-site-association', { config }, () => ({
    applinks: { details: [{ appIDs: IOS_APP_IDS, components: [{ '/': `${WEB_LINK_PREFIX}/*` }] }] },
  }));

  server.get('/.well-known/assetlinks.json', { config }, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ]);
}

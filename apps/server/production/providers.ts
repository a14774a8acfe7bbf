import { languages } from '@city-gas/rules/languages';
import { reminderTypeOfMessage } from '@city-gas/rules/reminders';
import { z } from 'zod';
import { createDirectoryFileStore } from '../providers/directory-file-store.ts';
import { createExpoPushSender } from '../providers/expo-push.ts';
import { createS3FileStore } from '../providers/s3-file-store.ts';
import { createSolapiClient } from '../providers/solapi/client.ts';
import { createSolapiMessengerSender, createSolapiSmsSender } from '../providers/solapi/senders.ts';
import { createTossGateway } from '../providers/toss/gateway.ts';
import { createWebsiteAuthService } from '../providers/website-accounts.ts';
import type { Providers } from '../src/services.ts';
import {
  createListSchema,
  httpUrl,
  phone,
  positiveInteger,
  type ReadVariable,
  secureUrl,
  text,
} from './environment.ts';

const templateKeys = Object.keys(reminderTypeOfMessage).flatMap((type) =>
  languages.map((language) => `${type}.${language}`),
);
const templateError = 'must list pairs such as billIssued.ko=TEMPLATE_ID';
const templateIds = createListSchema(
  text
    .transform((pair) => pair.split('='))
    .pipe(z.tuple([z.enum(templateKeys, templateError), z.string(templateError)], templateError)),
).transform((pairs) => Object.fromEntries(pairs));

function readFileStoreOptions(read: ReadVariable, timeoutMs: number) {
  const kind = read(
    'FILE_STORE',
    z.enum(['directory', 's3'], 'must be directory or s3').optional(),
  );
  if (kind !== 's3') return { directory: read('FILE_DIRECTORY', text) };
  return {
    baseUrl: read('S3_ENDPOINT', httpUrl),
    region: read('S3_REGION', text),
    bucket: read('S3_BUCKET', text),
    accessKeyId: read('S3_ACCESS_KEY_ID', text),
    secretAccessKey: read('S3_SECRET_ACCESS_KEY', text),
    timeoutMs,
  };
}

export function readProviderOptions(read: ReadVariable, publicUrl: string) {
  // Below the app's 15 seconds, so that the customer receives our error instead of a timeout.
  const timeoutMs = read('PROVIDER_TIMEOUT_MS', positiveInteger.default(10_000));
  return {
    toss: {
      baseUrl: read('TOSS_API_URL', secureUrl.default('https://api.tosspayments.com')),
      sdkUrl: read('TOSS_SDK_URL', secureUrl.default('https://js.tosspayments.com/v2/standard')),
      clientKey: read('TOSS_CLIENT_KEY', text.regex(/^(test|live)_ck_/, 'must be a ck key')),
      secretKey: read('TOSS_SECRET_KEY', text.regex(/^(test|live)_sk_/, 'must be an sk key')),
      slowCallTimeoutMs: read('TOSS_SLOW_CALL_TIMEOUT_MS', positiveInteger.default(60_000)),
      publicUrl,
      timeoutMs,
    },
    solapi: {
      baseUrl: read('SOLAPI_API_URL', secureUrl.default('https://api.solapi.com')),
      apiKey: read('SOLAPI_API_KEY', text),
      apiSecret: read('SOLAPI_API_SECRET', text),
      senderPhone: read('SOLAPI_SENDER_PHONE', phone),
      requestsPerSecond: read('SOLAPI_REQUESTS_PER_SECOND', positiveInteger.default(10)),
      timeoutMs,
    },
    kakao: {
      channelId: read('KAKAO_CHANNEL_ID', text),
      templateIds: read('KAKAO_TEMPLATE_IDS', templateIds.default({})),
    },
    expoPush: {
      baseUrl: read('EXPO_PUSH_API_URL', secureUrl.default('https://exp.host')),
      accessToken: read('EXPO_PUSH_ACCESS_TOKEN', text),
      messagesPerSecond: read('EXPO_PUSH_MESSAGES_PER_SECOND', positiveInteger.default(500)),
      timeoutMs,
    },
    website: {
      baseUrl: read('WEBSITE_API_URL', secureUrl),
      apiKey: read('WEBSITE_API_KEY', text),
      timeoutMs,
    },
    files: readFileStoreOptions(read, timeoutMs),
  };
}

export function createProviders(options: ReturnType<typeof readProviderOptions>): Providers {
  const { files } = options;
  const solapiClient = createSolapiClient(options.solapi);
  return {
    clock: { now: () => new Date() },
    authService: createWebsiteAuthService(options.website),
    paymentGateway: createTossGateway(options.toss),
    smsSender: createSolapiSmsSender(solapiClient),
    messengerSender: createSolapiMessengerSender(solapiClient, options.kakao),
    pushSender: createExpoPushSender(options.expoPush),
    fileStore:
      files.directory === undefined
        ? createS3FileStore(files)
        : createDirectoryFileStore(files.directory),
  };
}

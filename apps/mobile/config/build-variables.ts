import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const requiredNames = [
  'PUBLIC_URL',
  'APP_ID',
  'SUPPLIER_NAME_KO',
  'SUPPLIER_NAME_EN',
  'EMERGENCY_PHONE',
] as const;

/** Without these, a binary would install but receive no push, or have no link to its store. */
const easRequiredNames = {
  ios: ['EAS_PROJECT_ID', 'APP_STORE_ID'],
  android: ['EAS_PROJECT_ID', 'GOOGLE_SERVICES_JSON'],
} as const;

export type BuildVariables = Record<(typeof requiredNames)[number], string> & {
  EAS_PROJECT_ID?: string;
  APP_STORE_ID?: string;
  GOOGLE_SERVICES_JSON?: string;
  /** Set by EAS on its build machines. */
  EAS_BUILD_PLATFORM?: keyof typeof easRequiredNames;
};

/** Reads `envFilePath` if it exists. `environment` takes precedence, as it does for the server. */
export function readBuildVariables(envFilePath: string, environment: object): BuildVariables {
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const variables = { ...fileVariables, ...environment } as BuildVariables;
  const platform = variables.EAS_BUILD_PLATFORM;
  const missingNames = [...requiredNames, ...(platform ? easRequiredNames[platform] : [])].filter(
    (name) => !variables[name],
  );
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')} to build the app. See .env.example.`);
  }
  return variables;
}

import { languages } from '@city-gas/rules/languages';
import type { MessageType } from '@city-gas/rules/reminders';
import type { Command } from 'commander';

const textOnlyTypes: MessageType[] = ['verificationCode', 'safetyPage'];

export function addKakaoTemplatesCommand(program: Command): void {
  program
    .command('kakao-templates')
    .description('print the KakaoTalk templates to register')
    .action(async () => {
      // Imported on demand, so that the other commands do not load every feature.
      const { features } = await import('../src/features.ts');
      for (const { type, templates } of features.flatMap((feature) => feature.messages ?? [])) {
        if (textOnlyTypes.includes(type)) continue;
        for (const language of languages) {
          console.log(`${type}.${language}\n${templates[language].body}\n`);
        }
      }
    });
}

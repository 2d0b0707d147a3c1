import type { PermissionName, Permissions, PermissionStatus } from '@domain/Permissions';

export class FakePermissions implements Permissions {
  /** A permission that is absent has not been requested yet. */
  statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** How the user answers a prompt. */
  promptAnswer: PermissionStatus = 'granted';
  readonly requestedNames: PermissionName[] = [];
  settingsOpenCount = 0;

  checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses[name] ?? 'denied');
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if ((await this.checkPermission(name)) === 'denied') {
      this.statuses[name] = this.promptAnswer;
    }
    return this.checkPermission(name);
  }

  openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }

  /** Clears the earlier answers, so that the next request prompts again. */
  resetAnswers(promptAnswer: PermissionStatus): void {
    this.statuses = {};
    this.promptAnswer = promptAnswer;
  }
}

import { messageOf } from '../../wiki/wiki-error';

/** Lets a build carry on without a source, while remembering that it had to. */
export class Faults {
  readonly messages: string[] = [];

  async tolerate<T>(work: Promise<T>, fallback: T): Promise<T> {
    try {
      return await work;
    } catch (error) {
      this.messages.push(messageOf(error));
      return fallback;
    }
  }
}

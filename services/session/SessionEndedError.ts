/** Rejects database and server calls that belong to a session which has ended. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session that started this operation has ended');
    this.name = 'SessionEndedError';
  }
}

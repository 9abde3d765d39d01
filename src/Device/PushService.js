/**
 * Alinha names no push vendor. To receive pushes, an entry adds an object of this
 * shape to the device as `push`. The app works fully without one.
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Called whenever a user's session starts.
 * @property {() => Promise<string | null>} getToken This phone's address, once registered.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 *   Returns the function that stops the messages.
 *
 * @typedef {{title: string, body: string, link?: string}} PushMessage
 *   Tapping its notice opens `link`, an `alinha://` address.
 */

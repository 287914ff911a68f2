import { QUERY_WRITES } from './queries';

/**
 * @typedef {object} Write One request that a user can send from a screen or a sheet.
 * @property {string} name
 * @property {RegExp} route
 * @property {() => Promise<object>} createData Returns `data`, whose `user` is signed in.
 * @property {(page: object, data: object) => Promise<void>} open Navigates from the first screen.
 * @property {(page: object, data: object) => Promise<void>} [fill] Enters the input.
 * @property {string | RegExp} submitName The control that sends the request.
 * @property {(page: object, data: object) => Promise<void>} expectSuccess
 * @property {(data: object) => Promise<number>} countResults Counts the times that the server applied it.
 * @property {Record<string, string>} [draft] The text, by field label, that a relaunch restores.
 * @property {Conflict[]} [conflicts]
 *
 * @typedef {object} Conflict
 * @property {string} name
 * @property {(data: object) => Promise<void>} changeData Acts as another member, or another phone.
 * @property {(page: object, data: object) => Promise<void>} expectOutcome
 */

/** @type {Write[]} */
export const WRITES = [...QUERY_WRITES];

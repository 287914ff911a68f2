import { readdirSync } from 'node:fs';

/**
 * @typedef {(page: object, data: object) => Promise<void>} Step
 *
 * @typedef {object} Write One request that a user can send from a screen or a sheet.
 * @property {string} name
 * @property {RegExp} route
 * @property {() => Promise<object>} createData Returns `data`, whose `user`, if any, is signed in.
 * @property {Step} open Navigates from the first screen, as far as is possible offline.
 * @property {Step} [fill] Opens any sheet that needs a connection, and enters the input.
 * @property {string | RegExp} submitName The control that sends the request.
 * @property {string | RegExp} [offlineControlName] The control that is disabled offline after
 *   `open`. Defaults to `submitName`.
 * @property {Step} [expectOffline] Replaces `open` and the assertions after an offline relaunch.
 * @property {Step} [expectProgress] Defaults to a visible element with aria-busy.
 * @property {Step} [leave] Leaves the screen during the request. Defaults to openProfileFromPush.
 * @property {string} [failureTitle] The title of the error toast after `leave`, if it has its own.
 * @property {Step} expectSuccess
 * @property {Step} [expectSuccessAfterLeaving] Defaults to `expectSuccess`.
 * @property {(data: object, page: object) => Promise<number>} countResults Must be 1 on success.
 * @property {Record<string, string>} [draft] The text, by field label, that a relaunch restores.
 * @property {Conflict[]} [conflicts]
 *
 * @typedef {object} Conflict A change between `fill` and the submission, which the app has not read.
 * @property {string} name
 * @property {(data: object) => Promise<void>} changeData Acts as another member, or another phone.
 * @property {(page: object, data: object, network: object) => Promise<void>} expectOutcome
 */

/** @type {Write[]} The `WRITES` of every other file in this directory. */
export const WRITES = readdirSync(__dirname)
  .filter((fileName) => fileName !== 'index.js')
  .flatMap((fileName) => require(`./${fileName}`).WRITES);

import { render } from '@testing-library/react-native';
import { device, quitApp, saveSession } from '../support/device';
import { cycleAppState } from '../support/deviceEvents';
import {
  API_ROUTES,
  setAirplaneMode,
  waitUntilIdle,
  waitUntilRequestsSent,
} from '../support/network';
import { RenderProbe } from '../support/pendingWork';
import { waitUntil } from '../support/screen';
import { readStorage } from '../support/storage';
import { appRef, HeadlessApp, MyPostsView, ThreadView } from './HeadlessApp';
import {
  createModel,
  listCurrentMarkers,
  listMarkers,
  pickContent,
  pickItem,
  SERVER_CHANGES,
} from './model';

const SEED_COUNT = Number(process.env.TEST_SEED_COUNT ?? 3);
const ROUND_COUNT = 4;
const STEPS_PER_ROUND = 8;

async function launchHeadlessApp({ member }) {
  render(
    <>
      <HeadlessApp services={device.services} memberId={member.id} />
      <RenderProbe />
    </>,
  );
  await waitUntil(() => expect(appRef.current).not.toBeNull());
}

function replaceFault(model, addFault) {
  model.removeFault?.();
  model.removeFault = addFault?.(API_ROUTES);
}

const PHONE_STEPS = {
  openThread(model) {
    const query = pickContent(model, ({ targetType }) => targetType === 'query');
    appRef.current.openView(query && <ThreadView queryId={query.id} />);
  },
  openMyPosts: ({ member }) => appRef.current.openView(<MyPostsView authorId={member.id} />),
  dropResponses: (model) => replaceFault(model, device.network.dropResponses),
  holdResponses: (model) => replaceFault(model, device.network.holdResponses),
  disconnectNetwork: () => setAirplaneMode(true),
  reconnectNetwork: () => setAirplaneMode(false),
  cycleAppState,
  async restartApp(model) {
    await quitApp();
    await launchHeadlessApp(model);
  },
};

// The repeated names keep most contents available, and most threads cached.
const STEP_NAMES = [
  ...Object.keys({ ...PHONE_STEPS, ...SERVER_CHANGES }),
  'openThread',
  'openThread',
  'editText',
  'editText',
  'createReply',
];

async function runStep(model, stepName) {
  if (stepName in PHONE_STEPS) {
    await PHONE_STEPS[stepName](model);
    await (model.removeFault ? waitUntilRequestsSent() : waitUntilIdle());
    return;
  }
  const { isEligible, applyChange } = SERVER_CHANGES[stepName];
  const content = pickContent(model, isEligible);
  if (content) {
    await applyChange(model, content);
  }
}

async function synchronizePhone(model) {
  replaceFault(model, undefined);
  await setAirplaneMode(false);
  await waitUntilIdle();
  cycleAppState();
  await waitUntilIdle();
}

async function findViolations(model) {
  const currentMarkers = listCurrentMarkers(model);
  const bookmarkedMarkers = listCurrentMarkers(
    model,
    (content) => (content.query ?? content).isBookmarked,
  );
  const storedMarkers = listMarkers(await readStorage());
  const isOutdated = (marker) => !currentMarkers.includes(marker);
  return {
    outdatedInMemory: listMarkers(appRef.current.readMemory()).filter(isOutdated),
    outdatedInStorage: storedMarkers.filter(isOutdated),
    bookmarkedButUnsaved: bookmarkedMarkers.filter((marker) => !storedMarkers.includes(marker)),
  };
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'with seed %i, a synchronized phone holds only current text, and all bookmarked text',
  async (seed) => {
    const model = await createModel(seed);
    await saveSession(model.member);
    await launchHeadlessApp(model);
    await waitUntilIdle();

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      const stepNames = Array.from({ length: STEPS_PER_ROUND }, () => pickItem(model, STEP_NAMES));
      for (const stepName of stepNames) {
        await runStep(model, stepName);
      }
      await synchronizePhone(model);

      // `round` puts the steps in the failure's diff.
      const round = `${roundIndex}: ${stepNames.join(', ')}`;
      expect({ round, ...(await findViolations(model)) }).toEqual({
        round,
        outdatedInMemory: [],
        outdatedInStorage: [],
        bookmarkedButUnsaved: [],
      });
    }
  },
);

// Which pairs are offered. In a target, `from` lists the spoken languages that reach it.
import { ApiError } from '../../plumbing/errors.js';
import { MODEL_WANTED } from '../languageModel/catalogue.js';
import { SPOKEN, TARGETS } from './languages.js';
import { needsNoModel } from './text.js';

/** The pairs that a model's `trial` shows it can do. With no trial, those that need no model. */
export function offerOf(trial) {
  const passed = (figure, language) =>
    trial?.[figure].split(' ').includes(language);
  function reaches(from, target) {
    if (target.startsWith('zh-')) {
      return needsNoModel(from, target) || passed('intoChinese', from);
    }
    return passed('intoEnglish', from) && passed('fromEnglish', target);
  }
  const targets = TARGETS.map(id => ({
    id,
    from: SPOKEN.filter(from => reaches(from, id)),
  })).filter(({ from }) => from.length > 0);
  return {
    spoken: SPOKEN.filter(spoken =>
      targets.some(({ from }) => from.includes(spoken)),
    ),
    targets,
    missingModel: trial ? null : MODEL_WANTED,
  };
}

/** Refuses a pair that is not offered. With no `spoken` language, it checks the target alone. */
export function assertOffered({ targets, missingModel }, target, spoken) {
  const offered = targets.find(({ id }) => id === target);
  if (
    offered &&
    (!spoken || spoken === target || offered.from.includes(spoken))
  ) {
    return;
  }
  const pair = `Translating ${offered ? `${spoken} ` : ''}into ${target}`;
  if (!TARGETS.includes(target)) {
    const known = targets.map(({ id }) => id).join(', ');
    throw new ApiError(
      422,
      'unknown_target',
      `${pair} is not offered. The targets are ${known}.`,
    );
  }
  const why = missingModel
    ? `needs the model ${missingModel}, which this server does not have`
    : "is beyond this server's language model";
  throw new ApiError(422, 'pair_unsupported', `${pair} ${why}.`, {
    missingModel,
  });
}

// Engines' states in words, for the terminal.

const PROGRESS_STEP_PERCENT = 5;

export const say = line => process.stdout.write(`${line}\n`);

export function describeProgress({ model, stage, doneBytes, totalBytes }) {
  const steps = (100 * doneBytes) / totalBytes / PROGRESS_STEP_PERCENT;
  const percent = Math.floor(steps) * PROGRESS_STEP_PERCENT;
  return stage === 'prepare'
    ? `preparing ${model}, ${percent}%`
    : `fetching ${model}, ${percent}% of ${Math.round(totalBytes / 1e6)} MB`;
}

function describeState(status) {
  const { ready, model, speakerModel, problem, progress, onFirstUse } = status;
  if (progress) {
    return describeProgress(progress);
  }
  if (onFirstUse) {
    return `will try ${model} at first use`;
  }
  if (!ready || !model) {
    return problem ?? 'starting';
  }
  return [
    `ready, with ${model}`,
    speakerModel && `speakers by ${speakerModel}`,
    problem,
  ]
    .filter(Boolean)
    .join('; ');
}

export const describeStatus = status => [
  describeState(status),
  ...status.skipped.map(({ id, why }) => `not using ${id}: ${why}`),
];

// Returns `print(name, lines)`, which says only what is new for that name.
export function changePrinter() {
  const said = new Map();
  return (name, lines) => {
    for (const line of lines.filter(text => !said.get(name)?.includes(text))) {
      say(`${name}: ${line}`);
    }
    said.set(name, lines);
  };
}

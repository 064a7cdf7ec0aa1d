import { inBackground, wakeWork } from './runner';

export { inBackground };

const tasks = [wakeWork];

export const onResume = task => tasks.push(task);

export const resumeWork = () => tasks.forEach(task => inBackground(task));

import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { addClip } from '../../core/studio/clipEdits';
import { posterOf } from '../services/studio/poster';
import {
  createFromPickedVideo,
  listVoiceClips,
  projectOfJob,
  voiceOverClip,
} from '../services/studio/projectMedia';
import { listProjects, readProjectLink } from '../services/studio/projectStore';
import { editIfOpen, openProject, pause, useEditor } from '../stores/editor';
import { useLocalQuery } from './useLocalQuery';
import { useMediaUri } from './useMediaUri';

export const useProjects = () =>
  useLocalQuery({
    key: ['projects'],
    tables: ['projects'],
    read: listProjects,
  });

/** The address of a project's picture; null while there is none. */
export const usePoster = project =>
  useMediaUri(
    useLocalQuery({
      key: ['poster', project.id],
      read: () => posterOf(project),
      enabled: useIsFocused(),
    }).data,
  );

/** `{jobId}`; undefined while loading, and null once the project is deleted. */
export const useProjectLink = id =>
  useLocalQuery({
    key: ['projectLink', id],
    // Deleting a job unlinks it without a statement on projects.
    tables: ['projects', 'jobs'],
    read: () => readProjectLink(id),
  }).data;

export const useVoiceClipChoices = () =>
  useLocalQuery({
    key: ['voiceClipChoices'],
    tables: ['clips'],
    read: listVoiceClips,
  }).data;

/** `mutate(from)` asks for a video; `onCreated` gets the project's id. */
export const useNewProject = (jobId, onCreated) =>
  useMutation({
    mutationFn: from => createFromPickedVideo(from, jobId),
    onSuccess: id => id && onCreated(id),
  });

/** `mutate(jobId)`; its `data` is null when the job has no video here. */
export const useProjectOfJob = onFound =>
  useMutation({ mutationFn: projectOfJob, onSuccess: id => id && onFound(id) });

/** Puts a project in the editor for as long as the caller is mounted. */
export function useOpenProject(id) {
  const [state, setState] = useState({ isOpen: false, error: null });
  useEffect(() => {
    openProject(id).then(
      () => setState({ isOpen: true, error: null }),
      error => setState({ isOpen: false, error }),
    );
    return pause;
  }, [id]);
  return state;
}

/** `mutate(clipId)` puts a voice clip at the playhead. */
export const useVoiceOver = () =>
  useMutation({
    async mutationFn(clipId) {
      const { project, time } = useEditor.getState();
      const clip = await voiceOverClip(project, clipId, time);
      editIfOpen(project.id, current => addClip(current, 'voice', clip));
    },
  });

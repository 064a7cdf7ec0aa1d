import { endpoints } from './endpoints';
import { http } from './http';

export const fetchNews = async (after, signal) =>
  (await http.get(endpoints.backup, { params: { after }, signal })).data;

export const fetchJobRecords = async (jobId, after, signal) =>
  (await http.get(endpoints.jobBackup(jobId), { params: { after }, signal }))
    .data;

export const postRecords = (records, signal) =>
  http.post(endpoints.backup, { records }, { signal });

export const steps = [
  'ALTER TABLE captionLines ADD COLUMN isTyped INTEGER NOT NULL DEFAULT 0',
  // Version 1 did not say. Lines were typed if the project has no speech, or if
  // they are a title's few beside a fuller layer.
  `WITH sizes AS (
     SELECT id, projectId, (SELECT count(*) FROM captionLines WHERE layerId = captionLayers.id) AS size
     FROM captionLayers
   )
   UPDATE captionLines SET isTyped = 1 WHERE layerId IN (
     SELECT own.id FROM sizes own JOIN projects ON projects.id = own.projectId
     WHERE speech = '[]'
     OR (size <= 3 AND size < (SELECT max(size) FROM sizes WHERE projectId = own.projectId))
   )`,
];

-- Where an earlier shoot happens is not known, so it goes on reading in each phone's own zone.
UPDATE "orders" SET "events" = (
  SELECT jsonb_agg('{"timeZone": null}' || event ORDER BY place)
  FROM jsonb_array_elements("events") WITH ORDINALITY AS placed(event, place)
) WHERE "events" <> '[]';

-- Produces datum_shifts.csv from the EPSG Geodetic Parameter Dataset, © IOGP, as PROJ distributes it:
--
--     sqlite3 -csv -header proj.db < datum_shifts.sql > datum_shifts.csv
--
-- The committed file is from EPSG v11.022 (PROJ 9.5.1). It has the onshore Helmert transformations
-- to WGS 84, ETRS89 or SIRGAS, as `towgs84` parameters.
WITH units AS (
    SELECT code, conv_factor FROM unit_of_measure WHERE auth_name = 'EPSG'
), datum_names AS (
    SELECT code, name FROM geodetic_datum WHERE auth_name = 'EPSG'
    UNION
    SELECT code, alt_name FROM alias_name
    WHERE table_name = 'geodetic_datum' AND auth_name = 'EPSG' AND source = 'ESRI'
    UNION
    -- The same datum with another prime meridian, such as "Monte Mario (Rome)"
    SELECT base.code, variant.name
    FROM geodetic_datum AS base JOIN geodetic_datum AS variant ON variant.name LIKE base.name || ' (%)'
    WHERE base.auth_name = 'EPSG' AND variant.auth_name = 'EPSG' AND variant.prime_meridian_code <> 8901
    UNION
    -- Esri's further names for Lisbon 1937 and Monte Mario
    VALUES (6207, 'D_Datum_Lisboa_Hayford'), (6265, 'D_Roma_1940')
), transformations AS (
    -- Method 9607 rotates the coordinate frame; `towgs84` rotates the position vector.
    SELECT helmert.*,
           rotation.conv_factor * 206264.806247096 * iif(method_code = 9607, -1, 1) AS to_arc_seconds,
           scale.conv_factor * 1e6 AS to_parts_per_million
    FROM helmert_transformation AS helmert
    LEFT JOIN units AS rotation ON rotation.code = rotation_uom_code
    LEFT JOIN units AS scale ON scale.code = scale_difference_uom_code
    WHERE auth_name = 'EPSG' AND NOT deprecated AND method_code IN (9603, 9606, 9607)
      AND translation_uom_code = 9001
)
SELECT transformations.code AS operation_code,
       (SELECT group_concat(name, '|') FROM (
            SELECT name FROM datum_names WHERE code = source.datum_code UNION SELECT source.name
       )) AS datum_names,
       coalesce(accuracy, 999) AS accuracy_m,
       west_lon AS west, south_lat AS south, east_lon AS east, north_lat AS north,
       tx || ',' || ty || ',' || tz || coalesce(
           ',' || round(rx * to_arc_seconds, 6) || ',' || round(ry * to_arc_seconds, 6) ||
           ',' || round(rz * to_arc_seconds, 6) || ',' || round(scale_difference * to_parts_per_million, 6),
       '') AS parameters
FROM transformations
JOIN geodetic_crs AS source ON source.auth_name = 'EPSG' AND source.code = source_crs_code
JOIN geodetic_crs AS target ON target.auth_name = 'EPSG' AND target.code = target_crs_code
JOIN usage ON object_table_name = 'helmert_transformation' AND object_auth_name = 'EPSG'
          AND object_code = transformations.code
JOIN extent ON extent.auth_name = extent_auth_name AND extent.code = extent_code
WHERE (target.name IN ('WGS 84', 'ETRS89') OR target.name LIKE 'SIRGAS%')
  AND (extent.description NOT LIKE '%offshore%' OR extent.description LIKE '%onshore%'
       OR extent.code IN (SELECT extent_code FROM usage
                          WHERE object_table_name = 'geodetic_crs' AND object_code = source.code))
ORDER BY source.code, transformations.code;

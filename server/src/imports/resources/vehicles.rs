use std::collections::HashSet;

use sea_orm::{FromQueryResult, Value};

use super::{Importer, classify_row};
use crate::access::{Member, Permission};
use crate::database::build_statement;
use crate::entities::transport::vehicle::Model as Vehicle;
use crate::http::{ApiError, ApiResult};
use crate::imports::fields::ImportField;
use crate::imports::headers::{FieldHeaders, VEHICLE_HEADERS};
use crate::imports::result::ImportRowStatus;
use crate::imports::values::RequestBody;
use crate::time::Timestamp;
use crate::transport::fleet::requests::NewVehicle;
use crate::write::Write;

const STORED_PLATES_SQL: &str =
    "SELECT normalize_plate(plate) AS plate FROM vehicles WHERE company_id = $1 AND NOT archived";
const FILE_PLATES_SQL: &str = "
    SELECT normalize_plate(typed) AS plate
    FROM unnest($1::text[]) WITH ORDINALITY AS plates (typed, index) ORDER BY index";

#[derive(Default)]
pub struct VehicleImporter;

/// A plate as the unique index compares it.
#[derive(PartialEq, Eq, Hash, FromQueryResult)]
struct NormalizedPlate {
    plate: String,
}

async fn load_plates(
    write: &Write,
    sql: &str,
    parameter: Value,
) -> ApiResult<Vec<NormalizedPlate>> {
    let statement = build_statement(sql, [parameter]);
    Ok(NormalizedPlate::find_by_statement(statement).all(&write.transaction).await?)
}

impl Importer for VehicleImporter {
    type Record = Vehicle;

    const PERMISSION: Permission = Permission::ManageTransport;
    const FIELDS: FieldHeaders = VEHICLE_HEADERS;

    fn list_required_fields(_: &[ImportField]) -> &'static [ImportField] {
        &[ImportField::Plate]
    }

    fn build_record(
        &self,
        body: RequestBody,
        member: &Member,
        now: Timestamp,
    ) -> ApiResult<Vehicle> {
        let vehicle = body.parse_request::<NewVehicle>()?.into_vehicle(member.company_id, now);
        // The table's check constraint would refuse "-" too, but for the whole file.
        if !vehicle.plate.contains(char::is_alphanumeric) {
            return Err(ApiError::invalid_field("plate", "invalid"));
        }
        Ok(vehicle)
    }

    async fn classify_records(
        write: &Write,
        _: &Member,
        vehicles: &mut [Vehicle],
    ) -> ApiResult<Vec<ImportRowStatus>> {
        let stored_plates = load_plates(write, STORED_PLATES_SQL, write.company_id.into()).await?;
        let stored_plates: HashSet<_> = stored_plates.into_iter().collect();
        let typed_plates: Vec<_> = vehicles.iter().map(|vehicle| vehicle.plate.clone()).collect();
        let plates = load_plates(write, FILE_PLATES_SQL, typed_plates.into()).await?;
        let mut seen_plates = HashSet::new();
        let statuses = (plates.into_iter())
            .map(|plate| classify_row(stored_plates.contains(&plate), plate, &mut seen_plates));
        Ok(statuses.collect())
    }

    async fn store_records(write: &mut Write, vehicles: &[Vehicle]) -> ApiResult<()> {
        write.insert_many(vehicles).await
    }
}

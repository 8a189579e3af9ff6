//! The headers that identify each field, in English, Spanish, Portuguese, Italian and French.
//!
//! A header is written in lower case, without accents, punctuation, `FILLER_WORDS` and unit. When
//! several columns match one field, the header that is listed first wins.

use super::fields::ImportField::{self, *};

/// The fields of a resource, each with its whitespace-separated headers.
pub type FieldHeaders = &'static [(ImportField, &'static str)];

pub const FILLER_WORDS: &str = "of the de del do da du des di della dell d l la";

pub const CUSTOMER_HEADERS: FieldHeaders = &[
    (
        Name,
        "customername clientname companyname businessname accountname nombrecliente nomecliente
         nomclient razonsocial razaosocial ragionesociale raisonsociale denominazione name
         fullname nombre nombrecompleto nome nom customer client cliente company organisation
         organization empresa azienda societe entreprise firstname",
    ),
    (
        TaxId,
        "taxid taxnumber taxno vat vatid vatnumber vatno tin ein abn nif cif nifcif cifnif
         idfiscal identificacionfiscal rut cuit rfc dni nipc contribuinte nocontribuinte cnpj cpf
         cpfcnpj partitaiva piva codicefiscale siret siren tva ntva numerotva",
    ),
    (
        Email,
        "email mail emailaddress contactemail correo correoelectronico correio correioeletronico
         postaelettronica courriel adresseemail adressemail",
    ),
    (
        Phone,
        "phone phonenumber telephone telephonenumber tel telefono tfno tlf telefone mobile movil
         celular telemovel cellulare portable contactphone mobilephone",
    ),
    (
        Address,
        "address address1 addressline1 streetaddress street direccion domicilio calle morada
         endereco rua indirizzo via adresse rue",
    ),
];

/// Headers of one part of a person's name, each with the headers of the other parts.
pub const NAME_PART_HEADERS: &[(&str, &str)] = &[
    ("firstname", "lastname surname"),
    ("name", "surname"),
    ("nombre", "apellidos apellido apellido1 apellido2 primerapellido segundoapellido"),
    ("nome", "apelido sobrenome cognome"),
    ("nom", "prenom"),
];

/// Columns that are appended to a customer's address, or begin it in a file without streets.
pub const CITY_HEADERS: &str = "
    city town ciudad poblacion localidad municipio cidade localidade citta comune ville commune";

/// Further columns that are appended to a customer's address.
pub const ADDRESS_PART_HEADERS: &str = "
    address2 addressline2 housenumber streetnumber postcode postalcode zip zipcode state country
    cp codigopostal provincia pais cep cap nazione codepostal pays";

pub const VEHICLE_HEADERS: FieldHeaders = &[
    (
        Plate,
        "plate platenumber numberplate licenceplate licenseplate registration registrationnumber
         rego matricula patente placa targa immatriculation plaque plaqueimmatriculation",
    ),
    (
        Kind,
        "kind type vehicletype tipo tipovehiculo tipoveiculo tipoveicolo typevehicule model
         modelo modello modele",
    ),
    (
        CapacityKg,
        "capacitykg capacity payload maxload capacidad capacidadcarga cargautil capacidade
         capacita portata capacite chargeutile",
    ),
    (
        InspectionExpiryDate,
        "inspectionexpirydate inspectionexpiry inspectiondue nextinspection inspection
         vencimientoinspeccion caducidaditv proximaitv itv inspeccion validadeinspecao inspecao
         scadenzarevisione revisione echeancecontroletechnique controletechnique",
    ),
    (Active, "active inservice activo ativo attivo actif"),
];

pub const PLOT_HEADERS: FieldHeaders = &[
    (
        Name,
        "name plotname blockname fieldname parcelname nombre nombreparcela nome nomeparcela nom
         nomparcelle plot block field parcel parcela cuartel talhao appezzamento particella
         parcelle vineyard vinedo vinha vigneto",
    ),
    (
        Variety,
        "variety grapevariety grape varietal cultivar variedad uva casta variedade varieta
         vitigno cepage variete",
    ),
    (AreaHa, "areaha area size hectares ha superficie sup hectareas ettari surface acres acreage"),
    (Lat, "lat latitude latitud latitudine"),
    (Lon, "lon lng long longitude longitud longitudine"),
    (
        SeasonStart,
        "seasonstart iniciotemporada iniciocampana iniciocampanha iniziostagione inizioannata
         debutsaison debutcampagne",
    ),
    (Geometry, "geometry wkt wktgeom outline contorno geometria geometrie contour"),
];

pub const PHENOLOGY_HEADERS: FieldHeaders = &[
    (
        Plot,
        "plot plotname block blockname field parcel parcela nombreparcela cuartel talhao
         appezzamento particella parcelle vineyard vinedo vinha vigneto name nombre nome nom",
    ),
    (
        Date,
        "date observationdate observedon observed day fecha fechaobservacion dia data
         dataobservacao dataosservazione datarilievo dateobservation",
    ),
    (
        Bbch,
        "bbch bbchstage stagebbch bbchcode codigobbch codicebbch codebbch estadobbch fasebbch
         stadiobbch stadebbch stage growthstage estadofenologico fasefenologica
         stadephenologique estadio estado fase stadio stade",
    ),
    (
        Percent,
        "percent percentage percentplants percentageplants plantspercent porcentaje
         porcentajeplantas percentplantas plantaspercent percentagem porcentagem percentuale
         percentcepas percentpiante pourcentage percentceps",
    ),
    (
        Note,
        "note notes comment comments remarks nota notas observaciones comentario comentarios
         observacoes osservazioni commentaire remarque remarques observations",
    ),
    (PlotId, "plotid idparcela idappezzamento idparcelle"),
];

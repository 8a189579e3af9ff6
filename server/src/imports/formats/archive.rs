use std::io::{self, Cursor, Read};

use zip::ZipArchive;

use crate::http::ApiResult;
use crate::imports::limits::{ENTRY_LIMIT, UNPACKED_SIZE_LIMIT};
use crate::imports::read_error::map_parser_error;

/// A zip file within the size limits. Entry names are compared without case.
pub struct Archive<'a> {
    zip: ZipArchive<Cursor<&'a [u8]>>,
    names: Vec<String>,
}

impl<'a> Archive<'a> {
    /// Unpacks every entry once to measure it, because a declared size can be false.
    pub fn open(content: &'a [u8]) -> ApiResult<Self> {
        let mut zip = ZipArchive::new(Cursor::new(content)).map_err(map_parser_error)?;
        ENTRY_LIMIT.check(zip.len())?;
        let mut names = Vec::new();
        let mut unpacked_size = 0;
        for index in 0..zip.len() {
            let entry = zip.by_index(index).map_err(map_parser_error)?;
            UNPACKED_SIZE_LIMIT.check(entry.size() as usize)?;
            names.push(entry.name().map_err(map_parser_error)?.into_owned());
            let mut bounded_entry = entry.take(UNPACKED_SIZE_LIMIT.maximum as u64 + 1);
            unpacked_size +=
                io::copy(&mut bounded_entry, &mut io::sink()).map_err(map_parser_error)?;
            UNPACKED_SIZE_LIMIT.check(unpacked_size as usize)?;
        }
        Ok(Self { zip, names })
    }

    fn find_index(&self, name: &str) -> Option<usize> {
        self.names.iter().position(|candidate| candidate.eq_ignore_ascii_case(name))
    }

    pub fn contains_entry(&self, name: &str) -> bool {
        self.find_index(name).is_some()
    }

    /// Lists the entries with one of `extensions`, without the metadata copies that macOS adds.
    pub fn list_entries(&self, extensions: &[&str]) -> Vec<String> {
        let is_listed = |name: &&String| {
            let file_name = name.rsplit('/').next().unwrap_or_default().to_ascii_lowercase();
            let extension = file_name.rsplit_once('.').unwrap_or_default().1;
            extensions.contains(&extension) && !file_name.starts_with("._")
        };
        self.names.iter().filter(is_listed).cloned().collect()
    }

    pub fn read_entry(&mut self, name: &str) -> ApiResult<Option<Vec<u8>>> {
        let Some(index) = self.find_index(name) else {
            return Ok(None);
        };
        let mut content = Vec::new();
        let mut entry = self.zip.by_index(index).map_err(map_parser_error)?;
        entry.read_to_end(&mut content).map_err(map_parser_error)?;
        Ok(Some(content))
    }
}

//! Sends a file while it is being written.
//!
//! The content passes through a temporary file, so a slow client holds neither a database
//! connection nor memory. A failure before the first byte is a problem document; a later one
//! aborts the connection, so that no client takes a partial file for a whole one.

use std::io::{self, BufWriter, Write};

use axum::body::Body;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use futures_util::{StreamExt, stream};
use tempfile::NamedTempFile;
use tokio::io::AsyncReadExt;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use tokio::sync::{Semaphore, SemaphorePermit};
use tokio_util::sync::{CancellationToken, DropGuard};
use uuid::Uuid;

use super::cursor::Snapshot;
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

const CHUNK_BYTES: usize = 64 * 1024;

/// Bounds the threads and connections that write files. Further requests wait.
static WRITER_PERMITS: Semaphore = Semaphore::const_new(3);
/// Bounds the temporary files; further requests are refused. Sharded by company, so that one
/// company's stalled downloads cannot take every permit.
static FILE_PERMITS: [Semaphore; 32] = [const { Semaphore::const_new(8) }; 32];

pub type Output<'a> = &'a mut (dyn Write + Send);

/// The size of the next chunk in the temporary file, or the writer's failure.
type Progress = ApiResult<usize>;

struct ChunkWriter {
    file: std::fs::File,
    progress: UnboundedSender<Progress>,
}

impl Write for ChunkWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        let size = self.file.write(bytes)?;
        // Without a receiver the download is cancelled, and the next database read ends the export.
        self.progress.send(Ok(size)).ok();
        Ok(size)
    }

    fn flush(&mut self) -> io::Result<()> {
        self.file.flush()
    }
}

struct ChunkReader {
    file: tokio::fs::File,
    progress: UnboundedReceiver<Progress>,
    _permit: SemaphorePermit<'static>,
    _cancellation_guard: DropGuard,
}

impl ChunkReader {
    async fn read_chunk(&mut self) -> ApiResult<Option<Vec<u8>>> {
        let Some(size) = self.progress.recv().await.transpose()? else {
            return Ok(None);
        };
        let mut chunk = vec![0; size];
        self.file.read_exact(&mut chunk).await.map_err(ApiError::internal)?;
        Ok(Some(chunk))
    }
}

/// The file is unlinked at once, so it disappears with its two handles, also after a crash.
/// Dropping the reader cancels `cancellation`.
fn open_temporary_file(
    company_id: Uuid,
    cancellation: CancellationToken,
) -> ApiResult<(ChunkWriter, ChunkReader)> {
    let shard_index = company_id.as_u128() as usize % FILE_PERMITS.len();
    let permit = FILE_PERMITS[shard_index]
        .try_acquire()
        .map_err(|_| ApiError::unavailable("overloaded", "too many exports are in progress"))?;
    let file = NamedTempFile::new().map_err(ApiError::internal)?;
    let read_handle = file.reopen().map_err(ApiError::internal)?;
    let (sender, receiver) = unbounded_channel();
    Ok((
        ChunkWriter { file: file.into_file(), progress: sender },
        ChunkReader {
            file: read_handle.into(),
            progress: receiver,
            _permit: permit,
            _cancellation_guard: cancellation.drop_guard(),
        },
    ))
}

/// Runs `write_content` on a blocking thread. `file_name` must be ASCII without quotes.
pub async fn send_file(
    state: &AppState,
    company_id: Uuid,
    file_name: String,
    content_type: &'static str,
    write_content: impl FnOnce(&Snapshot, Output) -> ApiResult<()> + Send + 'static,
) -> ApiResult<Response> {
    let cancellation = CancellationToken::new();
    let (writer, mut reader) = open_temporary_file(company_id, cancellation.clone())?;
    let permit = WRITER_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let snapshot = Snapshot::begin(&state.database, cancellation).await?;
    let progress = writer.progress.clone();
    let task = tokio::task::spawn_blocking(move || {
        let mut output = BufWriter::with_capacity(CHUNK_BYTES, writer);
        write_content(&snapshot, &mut output)?;
        output.flush().map_err(ApiError::internal)
    });
    tokio::spawn(async move {
        if let Err(error) = task.await.map_err(ApiError::internal).flatten() {
            progress.send(Err(error)).ok();
        }
        drop(permit);
    });

    let first_chunk = reader.read_chunk().await?;
    let further_chunks = stream::try_unfold(reader, |mut reader| async move {
        ApiResult::Ok(reader.read_chunk().await?.map(|chunk| (chunk, reader)))
    });
    let body = Body::from_stream(stream::iter(first_chunk.map(Ok)).chain(further_chunks));
    let disposition = format!("attachment; filename=\"{file_name}\"");
    Ok(([(CONTENT_TYPE, content_type), (CONTENT_DISPOSITION, &disposition)], body).into_response())
}

//! Validation, processing and storage of uploaded images.

mod content;
mod decisions;
mod mail;
mod merge;
mod queue;

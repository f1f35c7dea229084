mod content;
mod decisions;
mod merge;
mod queue;

mod auto_hide;
mod own_reports;

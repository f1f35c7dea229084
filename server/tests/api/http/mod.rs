mod conditional;
mod health;

-- +goose Up

-- A row holds the targets from its week until the week of the user's next row.
CREATE TABLE goals (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    week_start           date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
    distance_target_m    double precision CHECK (distance_target_m > 0),
    pace_target_s_per_km double precision CHECK (pace_target_s_per_km > 0),
    PRIMARY KEY (user_id, week_start)
);

-- The primary key grants each celebration to one device.
CREATE TABLE goal_celebrations (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
    kind       text NOT NULL CHECK (kind IN ('distance', 'pace')),
    PRIMARY KEY (user_id, week_start, kind)
);

-- +goose Down
DROP TABLE goal_celebrations, goals;

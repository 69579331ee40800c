-- +goose Up
-- One row per install and resource, overwritten when its day ends.
CREATE TABLE daily_usages (
    install_id_hash bytea       NOT NULL CHECK (length(install_id_hash) = 32),
    resource        text        NOT NULL CHECK (resource IN ('scan', 'coach_reply')),
    -- The install's local date at the first use of the day, and the instant at which it ends.
    usage_date      date        NOT NULL,
    ends_at         timestamptz NOT NULL,
    usage_count     integer     NOT NULL CHECK (usage_count > 0),
    PRIMARY KEY (install_id_hash, resource)
);

CREATE INDEX daily_usages_ends_at_index ON daily_usages (ends_at);

-- +goose Down
DROP TABLE daily_usages;

version: '2'
sql:
  - &package
    engine: postgresql
    schema: migrations
    queries: internal/audit
    gen:
      go: &options
        package: db
        out: internal/audit/db
        sql_package: pgx/v5
        omit_unused_structs: true
        omit_sqlc_version: true
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, url, ip]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.timestamptz, go_type: time.Time }
          - { db_type: pg_catalog.timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: integer, go_type: int }
          - { db_type: integer, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int, go_type: int }
          - { db_type: int, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int4, go_type: int }
          - { db_type: int4, nullable: true, go_type: { type: int, pointer: true } }
  - { <<: *package, queries: internal/accountdeletion, gen: { go: { <<: *options, out: internal/accountdeletion/db } } }
  - { <<: *package, queries: internal/auth, gen: { go: { <<: *options, out: internal/auth/db } } }
  - { <<: *package, queries: internal/board, gen: { go: { <<: *options, out: internal/board/db } } }
  - { <<: *package, queries: internal/broadcasts, gen: { go: { <<: *options, out: internal/broadcasts/db } } }
  - { <<: *package, queries: internal/calls, gen: { go: { <<: *options, out: internal/calls/db } } }
  - { <<: *package, queries: internal/chargers, gen: { go: { <<: *options, out: internal/chargers/db } } }
  - { <<: *package, queries: internal/complaints, gen: { go: { <<: *options, out: internal/complaints/db } } }
  - { <<: *package, queries: internal/complexes, gen: { go: { <<: *options, out: internal/complexes/db } } }
  - { <<: *package, queries: internal/contacts, gen: { go: { <<: *options, out: internal/contacts/db } } }
  - { <<: *package, queries: internal/deals, gen: { go: { <<: *options, out: internal/deals/db } } }
  - { <<: *package, queries: internal/documents, gen: { go: { <<: *options, out: internal/documents/db } } }
  - { <<: *package, queries: internal/doors, gen: { go: { <<: *options, out: internal/doors/db } } }
  - { <<: *package, queries: internal/facilities, gen: { go: { <<: *options, out: internal/facilities/db } } }
  - { <<: *package, queries: internal/fees, gen: { go: { <<: *options, out: internal/fees/db } } }
  - { <<: *package, queries: internal/fireinspections, gen: { go: { <<: *options, out: internal/fireinspections/db } } }
  - { <<: *package, queries: internal/homedevices, gen: { go: { <<: *options, out: internal/homedevices/db } } }
  - { <<: *package, queries: internal/market, gen: { go: { <<: *options, out: internal/market/db } } }
  - { <<: *package, queries: internal/media, gen: { go: { <<: *options, out: internal/media/db } } }
  - { <<: *package, queries: internal/memberships, gen: { go: { <<: *options, out: internal/memberships/db } } }
  - { <<: *package, queries: internal/moderation, gen: { go: { <<: *options, out: internal/moderation/db } } }
  - { <<: *package, queries: internal/moveout, gen: { go: { <<: *options, out: internal/moveout/db } } }
  - { <<: *package, queries: internal/notices, gen: { go: { <<: *options, out: internal/notices/db } } }
  - { <<: *package, queries: internal/notifications, gen: { go: { <<: *options, out: internal/notifications/db } } }
  - { <<: *package, queries: internal/parcels, gen: { go: { <<: *options, out: internal/parcels/db } } }
  - { <<: *package, queries: internal/parking, gen: { go: { <<: *options, out: internal/parking/db } } }
  - { <<: *package, queries: internal/places, gen: { go: { <<: *options, out: internal/places/db } } }
  - { <<: *package, queries: internal/platform/ratelimit, gen: { go: { <<: *options, out: internal/platform/ratelimit/db } } }
  - { <<: *package, queries: internal/profile, gen: { go: { <<: *options, out: internal/profile/db } } }
  - { <<: *package, queries: internal/slots, gen: { go: { <<: *options, out: internal/slots/db } } }
  - { <<: *package, queries: internal/support, gen: { go: { <<: *options, out: internal/support/db } } }
  - { <<: *package, queries: internal/targeting, gen: { go: { <<: *options, out: internal/targeting/db } } }
  - { <<: *package, queries: internal/units, gen: { go: { <<: *options, out: internal/units/db } } }
  - { <<: *package, queries: internal/votes, gen: { go: { <<: *options, out: internal/votes/db } } }
